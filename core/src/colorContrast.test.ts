import { describe, expect, it } from 'vitest';
import { getBadgeColor, getContrastRatio, getReadableTextColor } from './colorContrast';

describe('getContrastRatio', () => {
  it('is 21 for black and white', () => {
    expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  });
});

describe('getReadableTextColor', () => {
  it.each([
    ['#FFCD00', '#000000'],
    ['#016AB3', '#FFFFFF'],
    ['#15882E', '#FFFFFF'],
    ['#E43C2E', '#000000'],
  ])('on %s gives %s', (backgroundColor, expected) => {
    expect(getReadableTextColor(backgroundColor)).toBe(expected);
  });
});

describe('getBadgeColor', () => {
  it('darkens a red until white text is readable on it', () => {
    expect(getContrastRatio(getBadgeColor('#E43C2E'), '#FFFFFF')).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['#FFCD00', '#016AB3'])('keeps %s', (lineColor) => {
    expect(getBadgeColor(lineColor)).toBe(lineColor);
  });
});
