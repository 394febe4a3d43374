export const WAY_TAG_KEYS = ['highway', 'foot', 'access', 'motorroad', 'railway'] as const;
export type WayTags = Partial<Record<(typeof WAY_TAG_KEYS)[number], string>>;

const WALKABLE_HIGHWAYS = new Set([
  ...['trunk', 'primary', 'secondary', 'tertiary'].flatMap((highway) => [highway, `${highway}_link`]),
  ...['unclassified', 'residential', 'living_street', 'service', 'road', 'track'],
  ...['pedestrian', 'footway', 'path', 'steps', 'corridor', 'elevator', 'platform', 'cycleway', 'bridleway'],
]);
const ALLOWED_FOOT_VALUES = new Set(['yes', 'designated', 'permissive', 'destination']);
const FORBIDDEN_ACCESS_VALUES = new Set(['no', 'private']);

/** As in OpenStreetMap's access hierarchy, `foot` overrides `access`. */
export function isWalkable({ highway = '', foot = '', access = '', motorroad }: WayTags): boolean {
  if (!WALKABLE_HIGHWAYS.has(highway) || FORBIDDEN_ACCESS_VALUES.has(foot)) return false;
  return ALLOWED_FOOT_VALUES.has(foot) || (!FORBIDDEN_ACCESS_VALUES.has(access) && motorroad !== 'yes');
}

export function isRailTrack({ railway }: WayTags): boolean {
  return railway === 'rail';
}
