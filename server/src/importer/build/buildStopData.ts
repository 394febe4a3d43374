import { getOrInsert } from '../../arrays/getOrInsert';
import { groupBy } from '../../arrays/groupBy';
import { createIdTable } from '../../arrays/idTable';
import { createIndexLists, NO_INDEX } from '../../arrays/indexLists';
import { createStringTable } from '../../arrays/stringTable';
import type { StopNameRecord } from '../../timetable/stopTable';
import type { StationData, StopData } from '../../timetable/timetableData';
import { getRepresentativeMembers } from '../stopGroups/describeGroup';
import type { MemberStop, StopGroup } from '../stopGroups/memberStop';
import { createPointIndex } from '../stopGroups/pointIndex';
import type { MunicipalityFinder } from './memberStops';
import { findNextStopIndexes } from './nextStops';
import type { MergedFeed } from './operatorFeed';

type StopEntry = Omit<MemberStop, 'stopIndex' | 'operatorId' | 'station'> &
  Partial<Pick<StopGroup, 'members'>>;

const UNKNOWN_WHEELCHAIR_CODE = 0;

function createGroupEntry(group: StopGroup, findMunicipality: MunicipalityFinder): StopEntry {
  const members = getRepresentativeMembers(group.members);
  const { wheelchairCode } = members[0];
  const isWheelchairCodeShared = members.every((member) => member.wheelchairCode === wheelchairCode);
  return {
    id: group.id,
    label: group.label,
    lat: group.lat,
    lon: group.lon,
    members: group.members,
    municipality: findMunicipality(group),
    wheelchairCode: isWheelchairCodeShared ? wheelchairCode : UNKNOWN_WHEELCHAIR_CODE,
    modeMask: members.reduce((mask, member) => mask | member.modeMask, 0),
    dailyStopTimeCount: members.reduce((count, member) => count + member.dailyStopTimeCount, 0),
  };
}

function createGroupIndexes(entries: readonly StopEntry[]): Int32Array {
  const groupIndexes = Int32Array.from(entries.keys());
  entries.forEach(({ members = [] }, groupIndex) => {
    for (const { stopIndex } of members) groupIndexes[stopIndex] = groupIndex;
  });
  return groupIndexes;
}

function createNameRecord({ label, municipality }: StopEntry): StopNameRecord {
  const { localName, nameNl, nameFr, aliases } = label;
  return { localName, nameNl, nameFr, nameEn: null, aliases, municipality };
}

function buildNameData(entries: readonly StopEntry[]): Pick<StopData, 'nameIndexes' | 'names'> {
  const indexesByName = new Map<string, number>();
  const nameIndexes = entries.map((entry) =>
    getOrInsert(indexesByName, JSON.stringify(createNameRecord(entry)), () => indexesByName.size),
  );
  return { nameIndexes: new Int32Array(nameIndexes), names: createStringTable([...indexesByName.keys()]) };
}

function buildNonRailStationData(memberStops: readonly MemberStop[]): StationData {
  const stations = [...groupBy(memberStops, ({ station }) => station)].flatMap(([station, platforms]) =>
    station && !station.isRail ? { id: station.id, platforms } : [],
  );
  return {
    ids: createIdTable(stations.map(({ id }) => id)),
    platformIndexes: createIndexLists(
      stations.map(({ platforms }) => platforms.map(({ stopIndex }) => stopIndex)),
    ),
  };
}

/** The member stops of all feeds come first, in feed order, and the stop groups follow them. */
export function buildStopData(
  feeds: readonly MergedFeed[],
  memberStops: readonly MemberStop[],
  groups: readonly StopGroup[],
  findMunicipality: MunicipalityFinder,
): StopData {
  const entries: StopEntry[] = [
    ...memberStops,
    ...groups.map((group) => createGroupEntry(group, findMunicipality)),
  ];
  const groupIndexes = createGroupIndexes(entries);
  const nextStopIndexes = new Int32Array(entries.length).fill(NO_INDEX);
  nextStopIndexes.set(feeds.flatMap((feed) => findNextStopIndexes(feed, groupIndexes)));
  return {
    ids: createIdTable(entries.map(({ id }) => id)),
    lats: new Float64Array(entries.map(({ lat }) => lat)),
    lons: new Float64Array(entries.map(({ lon }) => lon)),
    groupIndexes,
    memberIndexes: createIndexLists(
      entries.map(({ members = [] }) => members.map(({ stopIndex }) => stopIndex)),
    ),
    modeMasks: new Uint8Array(entries.map(({ modeMask }) => modeMask)),
    dailyStopTimeCounts: new Float32Array(entries.map(({ dailyStopTimeCount }) => dailyStopTimeCount)),
    wheelchairCodes: new Uint8Array(entries.map(({ wheelchairCode }) => wheelchairCode)),
    ...buildNameData(entries),
    platformCodes: createStringTable(entries.map(({ label }) => label.platformCode)),
    nextStopIndexes,
    spatialIndex: new Uint8Array(createPointIndex(entries).data),
    nonRailStations: buildNonRailStationData(memberStops),
  };
}
