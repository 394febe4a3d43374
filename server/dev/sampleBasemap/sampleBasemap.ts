/** A base map in the OpenMapTiles schema, from Natural Earth, GeoNames and the sample lines. */
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { BoundingBox, TransitMode } from '@transit/core';
import type { Feature, Geometry } from 'geojson';
import GeoJsonVt from 'geojson-vt';
import { merge, mesh } from 'topojson-client';
import type { SampleNetwork } from '../sampleNetwork/sampleNetwork';
import { getTileAddress } from '../tileAddress';
import { loadCountries } from './countries';
import { encodePmtiles, type VectorTile } from './pmtilesEncoder';
import { createBuiltUpFeature, createTownLabelFeature, findTowns } from './townFeatures';

const MAP_BOUNDS: BoundingBox = { west: 1.6, south: 48.7, east: 7.2, north: 52.6 };
const MAX_ZOOM = 11;
const COUNTRY_NAMES = [
  'Belgium',
  'Netherlands',
  'Luxembourg',
  'France',
  'Germany',
  'United Kingdom',
  'Switzerland',
  'Austria',
  'Italy',
];
const WORLD_RING = [
  [-179, -80],
  [179, -80],
  [179, 80],
  [-179, 80],
  [-179, -80],
];
const ROAD_CLASSES: Record<TransitMode, string> = {
  rail: 'rail',
  metro: 'primary',
  tram: 'secondary',
  bus: 'tertiary',
};

function createFeature(geometry: Geometry, properties: Feature['properties']): Feature {
  return { type: 'Feature', geometry, properties };
}

async function createLayerFeatures(network: SampleNetwork): Promise<Record<string, Feature[]>> {
  const { topology, countries } = await loadCountries(COUNTRY_NAMES);
  const coastlines = merge(topology, countries.geometries).coordinates.map(([outerRing]) => outerRing);
  const borders = mesh(topology, countries, (first, second) => first !== second);
  const towns = findTowns(MAP_BOUNDS);
  return {
    water: [createFeature({ type: 'Polygon', coordinates: [WORLD_RING, ...coastlines] }, { class: 'ocean' })],
    boundary: [createFeature(borders, { admin_level: 2, maritime: 0 })],
    landuse: towns.map(createBuiltUpFeature),
    place: towns.map(createTownLabelFeature),
    transportation: Object.values(network)
      .flat()
      .map(({ mode, segments }) =>
        createFeature({ type: 'MultiLineString', coordinates: segments }, { class: ROAD_CLASSES[mode] }),
      ),
  };
}

/** Includes a margin of one tile, so that the country view has no missing tile at its edges. */
function* listTileAddresses(): Generator<Omit<VectorTile, 'bytes'>> {
  for (let zoom = 4; zoom <= MAX_ZOOM; zoom++) {
    const first = getTileAddress({ lon: MAP_BOUNDS.west, lat: MAP_BOUNDS.north }, zoom);
    const last = getTileAddress({ lon: MAP_BOUNDS.east, lat: MAP_BOUNDS.south }, zoom);
    for (let x = first.x - 1; x <= last.x + 1; x++) {
      for (let y = first.y - 1; y <= last.y + 1; y++) yield { zoom, x, y };
    }
  }
}

export async function createSampleBasemap(network: SampleNetwork): Promise<Buffer> {
  const layers = Object.entries(await createLayerFeatures(network)).map(([name, features]) => ({
    name,
    tileIndex: new GeoJsonVt({ type: 'FeatureCollection', features }, { maxZoom: MAX_ZOOM }),
  }));
  const tiles = [...listTileAddresses()].map(({ zoom, x, y }): VectorTile => {
    const tileLayers = layers.map(
      ({ name, tileIndex }) => [name, tileIndex.getTile(zoom, x, y) ?? { features: [] }] as const,
    );
    return { zoom, x, y, bytes: fromGeojsonVt(Object.fromEntries(tileLayers), { version: 2, extent: 4096 }) };
  });
  return encodePmtiles(tiles, MAP_BOUNDS);
}
