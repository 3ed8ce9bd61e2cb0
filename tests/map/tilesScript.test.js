import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

import { archiveOf } from './archive.js';
import { inProject } from '../../scripts/project.js';
import { ROUTES, SCHOOL_NAME } from '../../server/demo/town.js';
import {
  boxAround,
  project,
  squareKey,
  squaresIn,
} from '../../src/components/Map/geometry/mercator.js';
import { REAL_DATA_MISSING, realDataPath } from '../support/realData.js';

const halfMoonBay = realDataPath('map/half-moon-bay.pmtiles');
const folder = mkdtempSync(path.join(tmpdir(), 'tiles-'));
after(() => rmSync(folder, { recursive: true }));

const OLD_TILES = '{"old":true}';

const runTiles = (...args) => {
  const out = path.join(folder, 'tiles.json');
  writeFileSync(out, OLD_TILES);
  const command = [inProject('scripts/tiles.js'), ...args, '--out', out];
  const { status, stderr } = spawnSync(process.execPath, command, { encoding: 'utf8' });
  return { status, stderr, written: readFileSync(out, 'utf8') };
};

const fileWith = (bytes) => {
  const file = path.join(folder, 'area.pmtiles');
  writeFileSync(file, bytes);
  return file;
};

const bundleOf = (...args) => {
  const { status, stderr, written } = runTiles(...args);
  assert.equal(status, 0, stderr);
  const { credit, tiles } = JSON.parse(written);
  const names = Object.values(tiles).flatMap(({ labels = [] }) => labels.map(({ text }) => text));
  const layers = new Set(Object.values(tiles).flatMap(Object.keys));
  return { credit, tiles, names: new Set(names), layers };
};

const assertHasAll = (found, wanted) =>
  assert.deepEqual(
    wanted.filter((it) => !found.has(it)),
    []
  );

test('without an argument it draws the demo town, under the demo’s stops', () => {
  const { credit, tiles, names, layers } = bundleOf();
  assert.equal(credit, null);
  assertHasAll(layers, ['street', 'avenue', 'water', 'park', 'school']);
  assertHasAll(names, ['Oak Ave', '3rd St', 'Alder River', SCHOOL_NAME]);
  for (const stop of ROUTES.flatMap(({ stops }) => stops)) {
    const [square] = squaresIn(boxAround(project(stop), 0), 14);
    assert.ok(tiles[squareKey(square)].street, stop.name);
  }
});

test('an extract is bundled with the OpenStreetMap credit, in the old and the new schema', () => {
  for (const key of ['kind', 'pmap:kind']) {
    const road = { [key]: 'minor_road', name: 'Rue <de> l’Église' };
    const { credit, tiles, names } = bundleOf(fileWith(archiveOf({ road })));
    assert.equal(credit, '© OpenStreetMap contributors');
    assert.equal(tiles['14/8192/8191'].street, 'M100 2000l3800 0');
    assert.deepEqual([...names], [road.name]);
  }
});

test(
  'Half Moon Bay has its streets, water and parks',
  { skip: !halfMoonBay && REAL_DATA_MISSING },
  () => {
    const { names, layers } = bundleOf(halfMoonBay);
    assertHasAll(layers, ['street', 'avenue', 'water', 'park']);
    assertHasAll(names, ['Main Street', 'Kelly Avenue', 'Half Moon Bay']);
  }
);

const REFUSED = {
  'another format': [Buffer.from('SQLite format 3'), /is not a PMTiles file/],
  'an empty file': [Buffer.alloc(0), /is not a PMTiles file/],
  'a cut-off header': [archiveOf().subarray(0, 60), /is damaged/],
  'a cut-off download': [archiveOf().subarray(0, -10), /is damaged/],
  'an archive of pictures': [archiveOf({ tileType: 2 }), /holds pictures/],
  'another schema': [archiveOf({ layer: 'transportation' }), /no "roads" layer/],
  'a schema with other kinds of road': [archiveOf({ road: { class: 'minor' } }), /has no streets/],
  'an archive with too few zooms': [archiveOf({ maxZoom: 12 }), /ends at zoom 12/],
  'a whole country': [archiveOf({ degrees: 10 }), /too large.*pmtiles extract/],
};

for (const [what, [bytes, message]] of Object.entries(REFUSED)) {
  test(`${what} is refused in one line, and the old tiles stay`, () => {
    const { status, stderr, written } = runTiles(fileWith(bytes));
    assert.match(stderr, message);
    assert.deepEqual([status, stderr.trim().split('\n').length, written], [1, 1, OLD_TILES]);
  });
}

test('a missing file and a folder are refused by name', () => {
  for (const file of [path.join(folder, 'nowhere.pmtiles'), folder]) {
    assert.equal(runTiles(file).stderr.trim(), `There is no file at ${file}.`);
  }
});
