/** The app credits these sources before its first connection, so they are not only served by the API. */
import type { Attribution, Operator } from './schemas/operator';

export type OperatorCredit = Pick<Operator, 'id' | 'displayName' | 'licence' | 'licenceUrl'>;

const CC_BY = { licence: 'CC BY 4.0', licenceUrl: 'https://creativecommons.org/licenses/by/4.0/' };

export const OPERATOR_CREDITS: readonly OperatorCredit[] = [
  { id: 'nmbs', displayName: 'NMBS/SNCB', ...CC_BY },
  { id: 'stib', displayName: 'STIB/MIVB', ...CC_BY },
  { id: 'delijn', displayName: 'De Lijn', ...CC_BY },
  { id: 'tec', displayName: 'TEC', ...CC_BY },
];

export const MAP_ATTRIBUTION = '© OpenMapTiles © OpenStreetMap contributors';

export const SOURCE_ATTRIBUTIONS: readonly Attribution[] = [
  {
    id: 'portal',
    text: 'Belgian Mobility Company',
    licence: CC_BY.licence,
    url: 'https://data.belgianmobility.io',
  },
  { id: 'basemap', text: MAP_ATTRIBUTION, licence: 'ODbL', url: 'https://www.openstreetmap.org/copyright' },
  {
    id: 'streets',
    text: '© OpenStreetMap contributors',
    licence: 'ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    id: 'addresses',
    text: 'FPS BOSA, BeST Address',
    licence: CC_BY.licence,
    url: 'https://opendata.bosa.be',
  },
  { id: 'stations', text: 'iRail stations', licence: 'CC0', url: 'https://github.com/iRail/stations' },
];

export function getOperatorName(operatorId: string): string {
  return OPERATOR_CREDITS.find(({ id }) => id === operatorId)?.displayName ?? operatorId;
}

/** Returns the end of an attribution, from the full stop after its source. */
export function formatModificationNotice(displayName: string): string {
  return `. Contains data originally published by ${displayName}, modified by Belgian Public Transport.`;
}

/** Returns the text that the portal's licence requires. `datasetDate` is null when it is unknown. */
export function formatOperatorAttribution(displayName: string, datasetDate: string | null): string {
  const dateSuffix = datasetDate === null ? '' : ` – ${datasetDate}`;
  return `Source: ${displayName} – Open Data${dateSuffix}${formatModificationNotice(displayName)}`;
}
