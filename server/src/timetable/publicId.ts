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
