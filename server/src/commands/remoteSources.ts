import type { RemoteSource } from '../download/remoteSource';
import { getPortalFeedPath, OPERATOR_IDS, PORTAL_KEY_HEADER } from '../operators/portal';
import type { Configuration } from './configuration';

const BYTES_PER_GIGABYTE = 1e9;
const ADDRESS_REGIONS = ['bevlg', 'bebru', 'bewal'];

function createMonthlySource(fileName: string, url: string, maxBytes: number): RemoteSource {
  return { fileName, url, secretHeaders: {}, maxBytes, checkIntervalDays: 30 };
}

export function createRemoteSources({
  portal,
  streetsUrl,
  addressesBaseUrl,
  railStationsUrl,
}: Configuration): RemoteSource[] {
  const timetables = OPERATOR_IDS.map((operatorId): RemoteSource => ({
    operatorId,
    fileName: `gtfs/${operatorId}.zip`,
    url: portal.baseUrl + getPortalFeedPath(operatorId, 'static'),
    secretHeaders: portal.apiKey ? { [PORTAL_KEY_HEADER]: portal.apiKey } : {},
    maxBytes: BYTES_PER_GIGABYTE,
    checkIntervalDays: 1,
  }));
  const addresses = ADDRESS_REGIONS.map((region) => `openaddress-${region}.zip`).map((archiveName) =>
    createMonthlySource(`addresses/${archiveName}`, `${addressesBaseUrl}/${archiveName}`, BYTES_PER_GIGABYTE),
  );
  return [
    ...timetables,
    createMonthlySource('rail-stations.csv', railStationsUrl, BYTES_PER_GIGABYTE / 100),
    createMonthlySource('streets.osm.pbf', streetsUrl, 2 * BYTES_PER_GIGABYTE),
    ...addresses,
  ];
}
