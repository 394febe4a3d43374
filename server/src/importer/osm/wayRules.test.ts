import { describe, expect, it } from 'vitest';
import { isWalkable } from './wayRules';

describe('isWalkable', () => {
  it.each([
    { highway: 'residential' },
    { highway: 'steps' },
    { highway: 'cycleway' },
    { highway: 'service', access: 'private', foot: 'yes' },
  ])('accepts %o', (tags) => {
    expect(isWalkable(tags)).toBe(true);
  });

  it.each([
    { highway: 'motorway' },
    { highway: 'motorway_link' },
    { highway: 'trunk', motorroad: 'yes' },
    { highway: 'construction' },
    { highway: 'primary', foot: 'no' },
    { highway: 'service', access: 'private' },
    { railway: 'rail' },
  ])('rejects %o', (tags) => {
    expect(isWalkable(tags)).toBe(false);
  });
});
