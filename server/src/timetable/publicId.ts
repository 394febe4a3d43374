/** A public id is `<operatorId>:<id in the operator's feed>`. */
export function formatPublicId(operatorId: string, localId: string): string {
  return `${operatorId}:${localId}`;
}

export function getOperatorId(publicId: string): string {
  return publicId.slice(0, publicId.indexOf(':'));
}

/** Identifies one run of a trip in `frequencies.txt`. `startTime` is `HH:MM:SS`. */
export function formatRunId(tripId: string, startTime: string): string {
  return `${tripId}@${startTime}`;
}

/** Returns the id of the trip that a run belongs to. Any other trip id is returned unchanged. */
export function stripRunSuffix(tripId: string): string {
  return tripId.replace(/@\d\d:\d\d:\d\d$/, '');
}
