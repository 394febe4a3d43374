import { expect, it } from 'vitest';
import { Int32List } from './int32List';

function createList(values: Int32Array) {
  const list = new Int32List();
  values.forEach((value) => list.push(value));
  return list;
}

it('keeps the values of an Int32List across its pages', () => {
  const values = new Int32Array(9_000_000).map((_, index) => index - 5);

  const list = createList(values);

  expect(Buffer.compare(Buffer.from(list.toArray().buffer), Buffer.from(values.buffer))).toBe(0);
});
