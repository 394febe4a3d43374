import type { Coordinate } from '@transit/core';
import type { StopLabel } from '../names/stopLabel';
import type { MemberStop, Station, StopGroup } from './memberStop';

const GROUP_ID_SUFFIX = '~group';
const COORDINATE_DECIMALS = 6;

/** Returns the members that trips serve, or all of them when no trip serves any. */
export function getRepresentativeMembers(members: readonly MemberStop[]): readonly MemberStop[] {
  const servedMembers = members.filter(({ modeMask }) => modeMask !== 0);
  return servedMembers.length > 0 ? servedMembers : members;
}

export function findRailStation(members: readonly MemberStop[]): Station | undefined {
  return members.find(({ station }) => station?.isRail)?.station;
}

function getMeanDegrees(members: readonly MemberStop[], axis: keyof Coordinate): number {
  const sum = members.reduce((degrees, member) => degrees + member[axis], 0);
  return Number((sum / members.length).toFixed(COORDINATE_DECIMALS));
}

/** An operator can translate the names of another region: De Lijn writes Luik where TEC writes Liège. */
function hasLocalPrefix({ label, municipality }: MemberStop): boolean {
  return label.locality === municipality;
}

/** Prefers a name in both official languages, then one in the local language, then that of the busiest member. */
function chooseLabel(members: readonly MemberStop[]): StopLabel {
  const busiestFirst = members.toSorted(
    (first, second) => second.dailyStopTimeCount - first.dailyStopTimeCount,
  );
  const member =
    busiestFirst.find(({ label }) => label.nameNl !== null) ??
    busiestFirst.find(hasLocalPrefix) ??
    busiestFirst[0];
  return { ...(member.station ?? member).label, platformCode: '' };
}

/** A rail station gives its group its id, name and position. Any other id derives from the lowest member id. */
export function describeGroup(members: MemberStop[]): StopGroup {
  const railStation = findRailStation(members);
  if (railStation) return { ...railStation, members };

  const [lowestMemberId] = members.map(({ id }) => id).sort();
  const representativeMembers = getRepresentativeMembers(members);
  return {
    id: lowestMemberId + GROUP_ID_SUFFIX,
    label: chooseLabel(representativeMembers),
    lat: getMeanDegrees(representativeMembers, 'lat'),
    lon: getMeanDegrees(representativeMembers, 'lon'),
    members,
  };
}
