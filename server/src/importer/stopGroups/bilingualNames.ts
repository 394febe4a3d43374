/** De Lijn and TEC name their Brussels stops in one language. Their stop groups often know both official names. */
import { getDistanceMeters } from '@transit/core';
import { createBilingualNames, type OfficialNames, type StopLabel } from '../names/stopLabel';
import type { MemberStop, StopGroup } from './memberStop';
import { getNameWords } from './nameMatching';

/** BCP 47's tag for an undetermined language. */
const UNDETERMINED_LANGUAGE = 'und';
const CITY_NAME_FR = 'Bruxelles';
const CITY_NAME_NL = 'Brussel';

type BilingualLabel = StopLabel & { nameNl: string; nameFr: string };

/** For each member stop that has one language, the label from which it takes both. */
export type BilingualLabels = ReadonlyMap<MemberStop, BilingualLabel>;

export type HeadsignNamer = (names: OfficialNames) => OfficialNames;

function isBilingual(label: StopLabel): label is BilingualLabel {
  return label.nameNl !== null && label.nameFr !== null;
}

/** The group of a station with one name, such as Etterbeek, can still have a bilingual member. */
function findBilingualLabel(member: MemberStop, group: StopGroup): BilingualLabel | undefined {
  const nearestFirst = group.members.toSorted(
    (first, second) => getDistanceMeters(member, first) - getDistanceMeters(member, second),
  );
  return [group, ...nearestFirst].map(({ label }) => label).find(isBilingual);
}

export function findBilingualLabels(groups: readonly StopGroup[]): BilingualLabels {
  const labels = new Map<MemberStop, BilingualLabel>();
  for (const group of groups.filter(({ members }) => members.some(({ label }) => isBilingual(label)))) {
    // A name without a locality prefix is NMBS's or STIB's, and is already official.
    for (const member of group.members.filter(({ label }) => label.locality !== '')) {
      const label = findBilingualLabel(member, group);
      if (label) labels.set(member, label);
    }
  }
  return labels;
}

/** The operator's own name becomes an alias, so that search still finds it. */
export function applyBilingualLabel(member: MemberStop, labels: BilingualLabels): MemberStop {
  const label = labels.get(member);
  if (!label) return member;
  const { localName, aliases, platformCode } = member.label;
  const ownName = { language: UNDETERMINED_LANGUAGE, name: localName };
  return { ...member, label: { ...label, aliases: [ownName, ...aliases], platformCode } };
}

/** Riders read a headsign far from its stop, so "Brussel Beurs" keeps its city: "Bruxelles Bourse". */
function getHeadsignNames({ locality }: StopLabel, label: BilingualLabel): OfficialNames {
  const needsCity = [CITY_NAME_FR, CITY_NAME_NL].includes(locality) && !label.nameNl.includes(CITY_NAME_NL);
  return needsCity
    ? createBilingualNames(`${CITY_NAME_FR} ${label.nameFr}`, `${CITY_NAME_NL} ${label.nameNl}`)
    : label;
}

/** Ignores qualifiers, because the headsign "Brussel Noord" names the stop "Brussel Noord afstaphalte". */
function getHeadsignKey({ localName }: OfficialNames): string {
  return getNameWords(localName).join(' ');
}

/** The namer gives both languages to a headsign that names one of the member stops in `labels`. */
export function createHeadsignNamer(labels: BilingualLabels): HeadsignNamer {
  const namesByKey = new Map(
    [...labels].map(([member, label]) => [
      getHeadsignKey(member.label),
      getHeadsignNames(member.label, label),
    ]),
  );
  return (names) => (names.nameNl === null ? (namesByKey.get(getHeadsignKey(names)) ?? names) : names);
}
