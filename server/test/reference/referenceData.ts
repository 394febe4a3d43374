import path from 'node:path';
import { inject } from 'vitest';
import { loadCurrentSnapshot } from '../../src/snapshot/loadSnapshot';
import type { Snapshot } from '../../src/snapshot/snapshot';
import { Timetable } from '../../src/timetable/timetable';

/** `relativePath` is a path within REFERENCE_DATA_DIRECTORY. */
export function getReferencePath(relativePath: string): string {
  return path.join(inject('referenceDataDirectory'), relativePath);
}

export function loadReferenceSnapshot(): Promise<Snapshot> {
  return loadCurrentSnapshot(inject('referenceSnapshotDirectory'));
}

export async function loadReferenceTimetable(): Promise<Timetable> {
  return new Timetable((await loadReferenceSnapshot()).timetable);
}
