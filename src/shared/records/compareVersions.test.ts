import fc from 'fast-check';
import { expect, it } from 'vitest';

import { compareVersions } from './compareVersions';

const EARLIER = '2027-03-01T10:00:00.000Z';
const LATER = '2027-03-01T10:00:00.001Z';
const GIG = {
  kind: 'setlist',
  id: 'gig',
  name: 'Gig',
  order: 1,
  updatedAt: EARLIER,
  deleted: false,
};

it('prefers a later edit to an earlier tombstone', () => {
  expect(compareVersions({ ...GIG, updatedAt: LATER }, { ...GIG, deleted: true })).toBeGreaterThan(
    0,
  );
});

it('prefers a tombstone when the stamps are equal', () => {
  const tombstone = { ...GIG, deleted: true, accents: ['accent'] };
  expect(compareVersions(tombstone, { ...GIG, accents: ['normal'] })).toBeGreaterThan(0);
});

it('ignores key order at every depth', () => {
  const first = { ...GIG, extra: { a: 1, b: 2 } };
  expect(compareVersions(first, { extra: { b: 2, a: 1 }, ...GIG })).toBe(0);
});

it('selects the same winner in any order of delivery', () => {
  const version = fc.record({
    name: fc.constantFrom('a', 'B', 'é', '🥁'),
    updatedAt: fc.constantFrom(EARLIER, LATER),
    deleted: fc.boolean(),
    unknownField: fc.nat(1),
  });
  const deliveries = fc
    .array(version, { minLength: 2 })
    .chain((versions) =>
      fc.tuple(
        fc.constant(versions),
        fc.shuffledSubarray(versions, { minLength: versions.length }),
      ),
    );
  const selectWinner = (versions) =>
    versions.reduce((winner, next) => (compareVersions(next, winner) > 0 ? next : winner));

  fc.assert(
    fc.property(deliveries, ([versions, shuffled]) => {
      expect(selectWinner(shuffled)).toEqual(selectWinner(versions));
    }),
  );
});
