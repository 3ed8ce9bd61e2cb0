import polyline from '@mapbox/polyline';
import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import {
  adding,
  addingChildren,
  everySheet,
  inTurn,
  replacing,
  rosterFolder,
} from './support/folder.js';
import { Findings } from '../../server/import/Findings.js';
import { planFamilies } from '../../server/import/plan/planFamilies.js';
import { planRoutes } from '../../server/import/plan/planRoutes.js';
import { readFolder } from '../../server/import/sheets/readFolder.js';

const NOTHING_STORED = { parents: [], children: [], staff: [], routes: [] };

const readRoster = (dir, timezone = 'America/Los_Angeles') => {
  const findings = new Findings();
  const sheet = readFolder(dir, { timezone }, findings);
  findings.throwErrors();
  const { parents, children } = planFamilies(sheet, NOTHING_STORED);
  const guardianOf = (id) => ({ ...parents.find((parent) => parent.id === id), id: null });
  return {
    ...planRoutes(sheet, NOTHING_STORED),
    children: children.map((child) => ({ ...child, parentIds: child.parentIds.map(guardianOf) })),
  };
};

const eachLine = (edit) => (text) => text.trimEnd().split('\n').map(edit).join('\n');
const eachCell = (edit) => eachLine((line, row) => line.split(',').map((cell) => edit(cell, row)));

const SAME_AS_CLEAN = {
  'a byte-order mark and Windows line ends': (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`,
  'semicolons and decimal commas': (text) => text.replaceAll(',', ';').replaceAll('.', ','),
  'capitals in the header': eachCell((cell, row) => (row === 0 ? cell.toUpperCase() : cell)),
  'stray spaces': eachCell((cell) => ` ${cell.replace(' ', '  ')}\u00a0`),
  'every cell quoted': eachCell((cell) => `"${cell}"`),
  'spaces around quoted cells': eachCell((cell) => ` "${cell}" `),
  tabs: (text) => text.replaceAll(',', '\t'),
  'N/A for an absent person': (text) =>
    text.replace(',,\n', ',N/A,-\n').replace('Rosa,\n', 'Rosa,none\n'),
  'a quotation mark in the title': (text) => `"Spring" routes, 5" binder\n${text}`,
  'empty rows': (text) => `\n${text.replaceAll('\n', '\n,,,\n\n')}`,
  'a title above the header': (text) => `Spring routes; draft 2,,\nRoute,,\n,,\n${text}`,
  'extra columns': eachLine((line, row) => `${row || 'No.'},${line},${row ? '"a, b"' : 'Notes'}`),
  'accents typed as two characters': (text) => text.normalize('NFD'),
  'whole numbers with decimals': (text) => text.replace(/,(\d\d?),/g, ',$1.0,'),
  'full-width digits': (text) => text.replaceAll('1', '１'),
  'a header repeated further down': (text) => `${text}${text.split('\n')[0]}\n`,
};

for (const [name, edit] of Object.entries(SAME_AS_CLEAN)) {
  test(`sheets with ${name} give the clean result`, () => {
    assert.deepEqual(readRoster(rosterFolder(everySheet(edit))), readRoster(rosterFolder()));
  });
}

test('routes and stops are matched whatever their letter case', () => {
  const riders = inTurn(replacing('Harbor AM', 'HARBOR am'), replacing('Spruce', 'spruce'));
  assert.deepEqual(readRoster(rosterFolder({ riders })), readRoster(rosterFolder()));
});

const swapTitles = replacing('lat,lng', 'lng,lat');
const inBoston = inTurn(replacing(',37.', ',42.'), replacing('-122.', '-71.'));
const withLine = (line) =>
  inTurn(replacing('aide', 'aide,polyline'), replacing('Devon', `,${line}`));
const LEO = '00600,Leo,Harbor Elementary,Harbor AM,Main & Spruce,';

// prettier-ignore
const REFUSED = [
  ['Windows-1252', { riders: (text) => Buffer.from(text, 'latin1') }, /riders.csv, row 4: .*not UTF-8/],
  ['UTF-16', { stops: (text) => Buffer.from(text, 'utf16le') }, /stops.csv, row 1: .*not UTF-8/],
  ['a name encoded twice', { riders: replacing('José', 'JosÃ©') }, /row 4, column "first name": .*garbled/],
  ['a name that lost a letter', { riders: replacing('Renée', 'Ren?e') }, /column "guardian": .*garbled/],
  ['a name that lost every letter', { riders: replacing('Maya', '????') }, /row 2, column "first name": .*garbled/],
  ["a formula's error", { routes: replacing('Devon', '#N/A') }, /row 2, column "aide": .*formula/],
  ['an escape code', { routes: replacing('Devon', '\x1b[2J') }, /"\[2J" holds a control character/],
  ['an id in scientific notation', { riders: replacing('00417', '4.17E+11') }, /"child id": .*scientific/],
  ['an empty file', { routes: () => '' }, /routes.csv, row 1, column "route": the header has no such/],
  ['only a header', { riders: (text) => text.split('\n')[0] }, /^riders.csv: there are no rows/],
  ['a column twice', { riders: replacing('phone 2', 'Phone') }, /column "phone": .*twice/],
  ['an open quote', { stops: replacing('PM,2,', 'PM,2,"') }, /stops.csv, row 7: a quotation mark/],
  ['an unquoted comma', { stops: replacing('37.4561', '37,4561') }, /row 2: the row has more cells/],
  ['swapped lat and lng', { stops: swapTitles }, /row 2, column "lat": .*swapped: lat should be 37.4561/],
  ['a swap within range', { stops: inTurn(inBoston, swapTitles) }, /row 9, column "lat": .*swapped/, 'UTC'],
  ['a swap against the zone', { stops: inTurn(replacing(',37.', ',51.'), replacing('-122.', '-1.'), swapTitles) }, /swapped/, 'Europe/London'],
  ['a swap in one row', { stops: inTurn(replacing('-122.', '15.'), replacing('37.4619,15.4296', '15.4296,37.4619')) }, /^stops.csv, row 3, column "lat": .*swapped/, 'Europe/Rome'],
  ['a lost minus sign', { stops: replacing('-122.4296', '122.4296') }, /row 3, .*far from the route's other/],
  ['a stop at 0, 0', { stops: replacing('37.4619,-122.4296', '0,0') }, /row 3, .*no place for a stop/],
  ['a line somewhere else', { routes: withLine(polyline.encode([[38, -122], [38.1, -122]])) }, /far from the route's polyline/],
  ['a line cut short', { routes: withLine('_p~iF~ps|U_ulLnnqC_mq') }, /"polyline": .*not a whole/],
  ['an afternoon without PM', { stops: replacing(',15:', ',3:') }, /row 6, column "time": "3:05" would be at night/],
  ['times that run backwards', { stops: replacing('07:36', '07:26') }, /row 4, .*earlier than .*row 3/],
  ['a sequence twice', { stops: replacing('AM,3', 'AM,2') }, /row 4, column "sequence": .*row 3/],
  ['more riders than a trip takes', { riders: addingChildren(499) }, /"Harbor AM" has more than 500 riders/],
  ['a route twice', { routes: adding('harbor am,pickup,9,Al,') }, /row 4, column "route": .*row 2/],
  ['a route without stops', { routes: adding('Hill,pickup,9,Al,') }, /"Hill" needs two or more stops/],
  ["a rider's stop passed twice", { stops: replacing('Main & Correas', 'Main & Spruce') }, /row 2, column "stop": .*twice .*rows 2 and 3/],
  ['one id for two children', { riders: replacing('00533', '00417') }, /row 4, column "first name": "José" differs from "Maya"/],
  ['zeros lost on one row', { riders: replacing(/^00(?=417.*PM)/gm, '') }, /row 3, .*only by leading zeros/],
  ['a guardian on one row only', { riders: replacing(/(?<=Fri.*)Luis.*/g, ',') }, /row 3, column "phone 2": .*differ from row 2/],
  ['a guardian without a phone', { riders: replacing('650-555-0102', '') }, /"phone 2": is empty, but Luis/],
  ["another family's phone", { riders: adding(`${LEO},Nora,6505550103,,`) }, /row 6, column "phone": Nora's phone is Renée's on row 4/],
  ['two morning rides', { riders: adding(`${LEO},Ana,6505550101,,`, `${LEO.replace('Spruce', 'Correas')}Fri,Ana,6505550101,,`) }, /row 7, .*already has a pickup ride/],
];

for (const [name, edits, message, timezone] of REFUSED) {
  test(`refused, with its cause: ${name}`, () => {
    assert.throws(() => readRoster(rosterFolder(edits), timezone), { message });
  });
}

test('a missing file does not hide the errors of the others', () => {
  const dir = rosterFolder({ riders: replacing('Mon Wed', 'Sun Wed') });
  rmSync(join(dir, 'routes.csv'));
  assert.throws(
    () => readRoster(dir),
    /routes.csv: there is no such file.*\n.*weekend.*\n2 errors/
  );
});

test('a child may use different stops on different days', () => {
  const riders = adding(
    '00417,Maya,Harbor Elementary,Harbor PM,Main & Correas,"tue,thu",Luis,6505550102,Ana,6505550101'
  );
  const { ridesOn } = readRoster(rosterFolder({ riders })).patterns[1];
  const timeOn = (day) => ridesOn.get(day).find(({ childId }) => childId === '00417').scheduledTime;
  assert.deepEqual([1, 2, 3, 4, 5].map(timeOn), ['15:24', '15:17', '15:24', '15:17', '15:24']);
});

test('a route may pass a stop twice where no rider names it', () => {
  const stops = adding('Harbor AM,5,Main & Correas,37.4619,-122.4296,07:55');
  const ids = readRoster(rosterFolder({ stops })).routes[0].stops.map(({ id }) => id);
  assert.deepEqual([ids[1], ids[4]], ['Main & Correas', 'Main & Correas 2']);
});
