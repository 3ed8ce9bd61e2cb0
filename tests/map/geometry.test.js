import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { cameraFor, needsReframing } from '../../src/components/Map/geometry/framing.js';
import { nearestTurn, turnTowards } from '../../src/components/Map/geometry/heading.js';
import { project } from '../../src/components/Map/geometry/mercator.js';
import {
  passesWithin,
  stretchesWithin,
  toPathData,
} from '../../src/components/Map/geometry/paths.js';

const HERE = { lat: 45, lng: 7 };
const EAST = { lat: 45, lng: 7.001 };
const FRAME = { width: 390, height: 844, top: 70, bottom: 280 };

test('a framed bus and stop are clear of the bar and the sheet, so the map then stays still', () => {
  const offset = fc.double({ min: -0.1, max: 0.1, noNaN: true });
  fc.assert(
    fc.property(offset, offset, (north, east) => {
      const points = [HERE, { lat: 45 + north, lng: 7 + east }].map(project);
      assert.equal(needsReframing(points, cameraFor(points, FRAME), FRAME), false);
    }),
    { seed: 20270312 }
  );
});

test('the map moves when the bus goes under the sheet, or has come much closer', () => {
  const withBusAt = (lat) => [HERE, { lat, lng: 7 }].map(project);
  const camera = cameraFor(withBusAt(44.95), FRAME);
  const moves = [44.96, 44.93, 44.99].map((lat) => needsReframing(withBusAt(lat), camera, FRAME));
  assert.deepEqual(moves, [false, true, true]);
});

test('the marker keeps its heading when the bus stops, whatever the tracker says', () => {
  const moving = turnTowards(null, { ...HERE, heading: 90, speedKph: 30 });
  assert.equal(turnTowards(moving, { ...EAST, heading: 0, speedKph: 0 }).degrees, 90);
  assert.equal(turnTowards(moving, { lat: 45.00003, lng: 7, heading: 200 }).degrees, 90);
  assert.equal(turnTowards(moving, { ...EAST, heading: 0, speedKph: 20 }).degrees, 0);
});

test('without a heading from the tracker, the marker points the way that the bus went', () => {
  const first = turnTowards(null, HERE);
  assert.equal(first.degrees, null);
  assert.equal(turnTowards(first, EAST).degrees, 90);
});

test('the marker turns the short way round', () => {
  assert.deepEqual(
    [nearestTurn(350, 10), nearestTurn(10, 350), nearestTurn(720, 90)],
    [370, -10, 810]
  );
});

test('a square gets only its own stretches of a line, crossing ones included', () => {
  const line = [
    [-50, 5],
    [50, 5],
    [50, 8],
    [5, 8],
    [5, 9],
  ].map(([x, y]) => ({ x, y }));
  assert.equal(toPathData(stretchesWithin(line, 0, 10)), 'M-50 5l100 0M50 8l-45 0 0 1');
});

test('a name is on the route only near the line itself', () => {
  const line = [
    { x: 0, y: 0 },
    { x: 100, y: 100 },
  ];
  const places = [
    { x: 50, y: 53 },
    { x: 50, y: 70 },
    { x: 110, y: 110 },
  ];
  assert.deepEqual(
    places.map((place) => passesWithin(line, place, 4)),
    [true, false, false]
  );
});
