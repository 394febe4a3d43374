import { describe, expect, it } from 'vitest';
import { findWorstTransfer, getTransferStatus } from './transfer';

describe('getTransferStatus', () => {
  it.each([
    [180, 'feasible'],
    [179, 'tight'],
    [0, 'tight'],
    [-1, 'at_risk'],
  ])('classifies slack of %i s as %s', (slackSec, expected) => {
    expect(getTransferStatus(slackSec)).toBe(expected);
  });
});

describe('findWorstTransfer', () => {
  it('returns the transfer with the least slack', () => {
    const legs = [{ slackSec: 300 }, { slackSec: null }, { slackSec: 40 }];

    expect(findWorstTransfer({ legs })).toEqual({ slackSec: 40 });
  });

  it('returns undefined for a direct itinerary', () => {
    expect(findWorstTransfer({ legs: [{ slackSec: null }] })).toBeUndefined();
  });
});
