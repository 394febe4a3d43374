import { getServiceDateStartSec } from '@transit/core';
import { buildSections } from '../../src/importer/buildSections';
import type { AddressData } from '../../src/places/addressData';
import type { Snapshot } from '../../src/snapshot/snapshot';
import type { StreetData } from '../../src/streets/streetGraph';
import { TEST_SERVICE_DATE } from '../testTime';
import { buildTimetable } from './buildTimetable';

interface OtherSources {
  streets?: StreetData | null;
  addresses?: AddressData | null;
  basemapPath?: string | null;
}

/** `timetableText` has the syntax of `buildTimetable`. */
export function buildTestSnapshot(
  timetableText: string,
  { streets, addresses, basemapPath = null }: OtherSources = {},
): Snapshot {
  return {
    version: 'test',
    importedAtSec: getServiceDateStartSec(TEST_SERVICE_DATE),
    basemapPath,
    ...buildSections(buildTimetable(timetableText), streets, addresses),
  };
}
