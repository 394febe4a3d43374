import { deflateSync } from 'node:zlib';
import type { Coordinate } from '@transit/core';
import { PbfWriter } from 'pbf';

export interface OsmFileContent {
  /** Node id → position. */
  nodes: Record<number, Coordinate>;
  ways: { nodeIds: number[]; tags: Record<string, string> }[];
}

const UNITS_PER_DEGREE = 1e7;

function encodeMessage(writeFields: (writer: PbfWriter) => void): Uint8Array {
  const writer = new PbfWriter();
  writeFields(writer);
  return writer.finish();
}

function encodeNode(id: number, { lat, lon }: Coordinate): Uint8Array {
  return encodeMessage((node) => {
    node.writeSVarintField(1, id);
    node.writeSVarintField(8, Math.round(lat * UNITS_PER_DEGREE));
    node.writeSVarintField(9, Math.round(lon * UNITS_PER_DEGREE));
  });
}

function encodeWay({ nodeIds, tags }: OsmFileContent['ways'][number], strings: string[]): Uint8Array {
  const getStringIndex = (text: string) => strings.indexOf(text);
  const nodeIdDeltas = nodeIds.map((id, index) => id - (nodeIds[index - 1] ?? 0));
  return encodeMessage((way) => {
    way.writePackedVarint(2, Object.keys(tags).map(getStringIndex));
    way.writePackedVarint(3, Object.values(tags).map(getStringIndex));
    way.writePackedSVarint(8, nodeIdDeltas);
  });
}

function encodePrimitiveBlock({ nodes, ways }: OsmFileContent): Uint8Array {
  const strings = ['', ...ways.flatMap(({ tags }) => Object.entries(tags).flat())];
  const stringTable = encodeMessage((table) => strings.forEach((text) => table.writeStringField(1, text)));
  const primitiveGroup = encodeMessage((group) => {
    for (const [id, coordinate] of Object.entries(nodes))
      group.writeBytesField(1, encodeNode(Number(id), coordinate));
    for (const way of ways) group.writeBytesField(3, encodeWay(way, strings));
  });
  return encodeMessage((block) => {
    block.writeBytesField(1, stringTable);
    block.writeBytesField(2, primitiveGroup);
  });
}

/** Encodes one data block, with the field numbers of OSM's fileformat.proto and osmformat.proto. */
export function encodeOsmFile(content: OsmFileContent): Buffer {
  const blob = encodeMessage((writer) =>
    writer.writeBytesField(3, deflateSync(encodePrimitiveBlock(content))),
  );
  const header = encodeMessage((writer) => {
    writer.writeStringField(1, 'OSMData');
    writer.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}
