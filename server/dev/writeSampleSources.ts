import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { ServicePeriod } from '../src/importer/gtfs/feedStatistics';
import { OPERATOR_IDS } from '../src/operators/portal';
import { formatCsv, writeCsvArchive } from './csvArchive';
import { createSampleBasemap } from './sampleBasemap/sampleBasemap';
import { createAddressRows } from './sampleNetwork/addressRows';
import { createGtfsTables } from './sampleNetwork/gtfsTables';
import { SAMPLE_STATIONS } from './sampleNetwork/lines/stations';
import { createSampleNetwork } from './sampleNetwork/sampleNetwork';

function formatRailStations(): string {
  return formatCsv(
    SAMPLE_STATIONS.map((station) => ({
      URI: `http://irail.be/stations/NMBS/00${station.code}`,
      name: station.localName,
      'alternative-fr': station.nameFr,
      'alternative-nl': station.nameNl,
      'alternative-de': '',
      'alternative-en': station.nameEn,
      'country-code': 'be',
      longitude: station.lon,
      latitude: station.lat,
    })),
  );
}

/** Writes the sample network as a source directory for the real importer. */
export async function writeSampleSources(sourceDirectory: string, period: ServicePeriod): Promise<void> {
  const network = createSampleNetwork();
  for (const operatorId of OPERATOR_IDS) {
    const tables = createGtfsTables(operatorId, network[operatorId], period);
    await writeCsvArchive(path.join(sourceDirectory, 'gtfs', `${operatorId}.zip`), tables);
  }
  for (const [region, rows] of createAddressRows()) {
    const archivePath = path.join(sourceDirectory, 'addresses', `openaddress-${region}.zip`);
    await writeCsvArchive(archivePath, { [`openaddress-${region}.csv`]: rows });
  }
  await writeFile(path.join(sourceDirectory, 'rail-stations.csv'), formatRailStations());
  await writeFile(path.join(sourceDirectory, 'basemap.pmtiles'), await createSampleBasemap(network));
}
