import fc from 'fast-check';
import { expect, it } from 'vitest';

import { compareOrder, getNextOrder, planMove } from './ordering';
import { MAX_ORDER } from '../records/fieldSchemas';

function createRows(orders) {
  return orders
    .map((order, index) => ({ id: `row-${index}`, order, updatedAt: '2027-03-01T10:00:00.000Z' }))
    .sort(compareOrder);
}

function applyWrites(rows, writes) {
  return rows.map((row) => writes.find(({ id }) => id === row.id) ?? row).sort(compareOrder);
}

// Ties and the ends of the range arise when devices append or move concurrently.
const order = fc.oneof(
  fc.integer({ min: -2, max: 2 }),
  fc.constantFrom(-MAX_ORDER, MAX_ORDER, 1e6),
);
const move = fc
  .tuple(fc.array(order, { minLength: 1 }), fc.nat(), fc.nat())
  .map(([orders, fromIndex, toIndex]) => {
    const rows = createRows(orders);
    return { rows, id: rows[fromIndex % rows.length].id, toIndex: toIndex % rows.length };
  });

it('puts the row at toIndex and keeps the sequence of the others', () => {
  const property = fc.property(move, ({ rows, id, toIndex }) => {
    const expectedIds = rows.map((row) => row.id).filter((rowId) => rowId !== id);
    expectedIds.splice(toIndex, 0, id);
    expect(applyWrites(rows, planMove(rows, id, toIndex)).map((row) => row.id)).toEqual(
      expectedIds,
    );
  });
  fc.assert(property, { numRuns: 1000 });
});

it('writes only integer orders within ±MAX_ORDER', () => {
  const property = fc.property(move, ({ rows, id, toIndex }) =>
    planMove(rows, id, toIndex).every(
      ({ order }) => Number.isInteger(order) && Math.abs(order) <= MAX_ORDER,
    ),
  );
  fc.assert(property, { numRuns: 1000 });
});

it('renumbers only near neighbours when a gap is used up', () => {
  let rows = createRows(Array.from({ length: 500 }, (_, index) => index * getNextOrder(0)));
  const writeCounts = Array.from({ length: 17 }, () => {
    const writes = planMove(rows, rows.at(-1).id, 250);
    rows = applyWrites(rows, writes);
    return writes.length;
  });
  expect(writeCounts).toEqual([...Array(16).fill(1), 3]);
});

it('writes nothing when the row is already at toIndex', () => {
  expect(planMove(createRows([1, 2]), 'row-1', 1)).toEqual([]);
});
