import { expect, test } from 'vitest';

import { getDialBpmChange } from './dialGeometry';

const DIAMETER = 200;
const TOP = { x: 100, y: 0 };
const RIGHT = { x: 200, y: 100 };

test('a clockwise quarter turn adds 15 BPM', () => {
  expect(getDialBpmChange(DIAMETER, TOP, RIGHT)).toBe(15);
});

test('an anticlockwise quarter turn subtracts 15 BPM', () => {
  expect(getDialBpmChange(DIAMETER, RIGHT, TOP)).toBe(-15);
});

test('crossing the bottom of the dial does not jump by a full turn', () => {
  expect(getDialBpmChange(DIAMETER, { x: 105, y: 195 }, { x: 95, y: 195 })).toBeCloseTo(1, 1);
});

test('crossing the centre changes nothing', () => {
  expect(getDialBpmChange(DIAMETER, { x: 95, y: 99 }, { x: 105, y: 99 })).toBe(0);
});
