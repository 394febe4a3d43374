import { hash } from 'node:crypto';

/** Returns a fraction in `[0, 1)` that depends only on the source's keys and `label`. */
export type RandomSource = (label: string) => number;

export function createRandomSource(...keys: (string | number)[]): RandomSource {
  const prefix = keys.join('/');
  return (label) => Number.parseInt(hash('sha1', `${prefix}/${label}`).slice(0, 8), 16) / 2 ** 32;
}

/** Returns an integer in `[start, end)`. */
export function getRandomInteger(fraction: number, start: number, end: number): number {
  return start + Math.floor(fraction * (end - start));
}
