import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertNear } from './assertions.js';
import { courseOf, points } from './streets.js';
import { buildCourse } from '../../server/eta/course.js';

const assertPlaces = (course, expected) => {
  assert.equal(course.stops.length, expected.length);
  course.stops.forEach(({ metres }, index) => assertNear(metres, expected[index], 5));
};

const SPUR = points('0,0 1000,0 1000,800 1000,0 2000,0');

test('stops are measured along the line, also from beside it', () => {
  const stops = { a: [0, 0], b: [1010, 300], far: [1900, 900] };
  assertPlaces(courseOf(points('0,0 1000,0 1000,1000'), stops), [0, 1300, 1900]);
});

test('a place that the route visits twice gives each stop its own pass', () => {
  const stops = { a: [0, 0], b1: [1000, 0], c: [1000, 800], b2: [1000, 0], d: [2000, 0] };
  assertPlaces(courseOf(SPUR, stops), [0, 1000, 1800, 2600, 3600]);
  assertPlaces(courseOf(SPUR, { b1: [1000, 0], b2: [1000, 0] }), [1000, 2600]);
});

test('a loop has its first stop at the start and its last at the end', () => {
  const loop = points('0,0 500,0 500,500 0,500 0,0');
  assertPlaces(courseOf(loop, { out: [0, 0], mid: [500, 500], back: [0, 0] }), [0, 1000, 2000]);
});

test('a stop that either of two passes could serve keeps both', () => {
  const [stop] = courseOf(SPUR, { side: [1005, 300] }).stops;
  assertNear(stop.metres, 1300, 5);
  assertNear(stop.lastMetres, 2300, 5);
});

test('a stop listed out of order stays where the line passes it, and moves no other', () => {
  const stops = { a: [0, 0], late: [1800, 0], b: [500, 0], c: [1000, 0] };
  assertPlaces(courseOf(points('0,0 2000,0'), stops), [0, 1800, 500, 1000]);
});

test('repeated points, and a line that goes nowhere, are measured', () => {
  assertPlaces(
    courseOf(points('0,0 0,0 500,0 500,0 900,0'), { a: [-20, 0], b: [700, 0] }),
    [0, 700]
  );
  assertPlaces(courseOf(points('0,0 0,0'), { a: [10, 0] }), [0]);
  assertPlaces(courseOf(points('0,0 10,0'), {}), []);
});

test('what is not a polyline of two points is refused by name', () => {
  for (const polyline of ['', '_p~iF~ps|U', 'not a polyline!', '~~~~~~~?~~~~~~~???', undefined]) {
    assert.throws(() => buildCourse({ polyline, stops: [] }), /polyline must be/, polyline);
  }
});
