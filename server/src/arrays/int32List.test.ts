import { expect, it } from 'vitest';
import { Int32List } from './int32List';

it('keeps the values of an Int32List across its pages', () => {
  const values = Int32Array.from({ length: 70_000 }, (_, index) => index - 5);
  const list = new Int32List();

  values.forEach((value) => list.push(value));

  expect(list.toArray().join()).toBe(values.join());
});
