import { getContrastRatio } from '@transit/core';
import { THEMES, TONE_COLORS } from './themes';

const TEXT_PAIRS = [
  ...Object.values(TONE_COLORS),
  { foreground: 'secondary', background: 'hairline' },
  { foreground: 'secondary', background: 'actionTint' },
  { foreground: 'action', background: 'fill' },
  { foreground: 'actionOnInverse', background: 'inverse' },
];

describe.each(Object.values(THEMES))('the $name theme', ({ colors }) => {
  it.each(TEXT_PAIRS)('gives $foreground on $background a contrast of 4.5', ({ foreground, background }) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
