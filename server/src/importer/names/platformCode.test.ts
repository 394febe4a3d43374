import { describe, expect, it } from 'vitest';
import { splitPlatformCode } from './platformCode';

describe('splitPlatformCode', () => {
  it.each([
    ['Leuven Station perron 3', 'Leuven Station', '3'],
    ['Gent Zuid Perron B12', 'Gent Zuid', 'B12'],
    ['GEMBLOUX Gare - Quai 02', 'GEMBLOUX Gare', '2'],
    ['LEUVEN Station (Perron D)', 'LEUVEN Station', 'D'],
    ['CHARLEROI Gare - Quai 1 (M)', 'CHARLEROI Gare', '1'],
    ['Antwerpen Roosevelt perron Van Stralen', 'Antwerpen Roosevelt', 'Van Stralen'],
  ])('splits the suffix from "%s"', (feedName, name, platformCode) => {
    expect(splitPlatformCode(feedName, '')).toEqual({ name, platformCode });
  });

  it.each(['LIEGE Quai de Rome', 'LIEGE Quai G. Kurth', 'THEUX Place du Perron'])(
    'keeps the street name "%s"',
    (name) => {
      expect(splitPlatformCode(name, '')).toEqual({ name, platformCode: '' });
    },
  );

  it("prefers the feed's platform_code to the suffix", () => {
    expect(splitPlatformCode('Station perron 3', '4').platformCode).toBe('4');
  });

  it.each(['101', '3bis', 'Nord'])('keeps platform_code "%s"', (platformCode) => {
    expect(splitPlatformCode('Namur', platformCode).platformCode).toBe(platformCode);
  });
});
