import { beforeAll, describe, expect, it } from 'vitest';
import { loadReferenceTimetable } from './referenceData';
import { scoreStibMatching } from './stibSimulation';

const timetable = await loadReferenceTimetable();

describe.each([1, 2, 3])('STIB matching in a simulated morning peak with seed %i', (seed) => {
  let scores: ReturnType<typeof scoreStibMatching>;

  beforeAll(() => {
    scores = scoreStibMatching(timetable, seed);
    console.info(scores);
  });

  it('gives at least 97% of observations the correct trip', () => {
    expect(scores.correctShare).toBeGreaterThanOrEqual(0.97);
  });

  it('gives at least 88% the correct trip without any previous poll', () => {
    expect(scores.coldStartCorrectShare).toBeGreaterThanOrEqual(0.88);
  });

  it('keeps at least 92% of vehicles on one trip throughout', () => {
    expect(scores.stableShare).toBeGreaterThanOrEqual(0.92);
  });
});
