import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatTimeOfDay } from '../../rules/time.js';
import { readDegrees, readPhone, tidy } from '../../server/import/sheets/cells.js';
import { readDays, readTime } from '../../server/import/sheets/timeCells.js';
import { readTerm } from '../../server/import/term.js';

const readsAs = (read, expected, ...spellings) =>
  spellings.forEach((text) => assert.deepEqual(read(tidy(text)), expected, text));

const refuses = (read, cause, ...spellings) =>
  spellings.forEach((text) => assert.throws(() => read(tidy(text)), cause, text));

const clock = (text) => readTime(text).clock;

test('times are read as people type them', () => {
  readsAs(clock, '07:05', '7:05', '07:05:00', '7:05 AM', '7:05am', '7.05', '7h05');
  readsAs(clock, '15:10', '3:10 PM', '3:10\u202fPM', '3:10:00 p. m.', '3:10p', '15:10');
  readsAs(clock, '12:05', '12:05 PM');
  readsAs(clock, '00:05', '12:05 AM');
  refuses(clock, /is not a time/, '0.31', '0.309027', '705', '7', '24:00', '7:60', '15:10 PM');
});

test('every time survives being written on a 12-hour clock', () => {
  const twoDigits = (max) => fc.nat(max).map((number) => String(number).padStart(2, '0'));
  fc.assert(
    fc.property(twoDigits(23), twoDigits(59), (hour, minute) =>
      readsAs(clock, `${hour}:${minute}`, formatTimeOfDay(`${hour}:${minute}`, 'en'))
    ),
    { seed: 7 }
  );
});

test('days are read as people type them', () => {
  readsAs(readDays, [1, 3, 5], 'Mon Wed Fri', 'fri,mon, wed', 'M/W/F', 'MWF', 'Mon-Wed-Fri');
  readsAs(readDays, [2, 4], 'Tues. & Thurs.', 'Tuesdays and Thursdays', 'Tu;Th');
  readsAs(readDays, [1, 2, 3, 4], 'Mon-Thu', 'Mon – Thu', 'monday to thursday');
  readsAs(readDays, [1, 2, 3, 4, 5], 'M-F', 'Daily');
  refuses(readDays, /tuesday or thursday/, 'M T');
  refuses(readDays, /weekend/, 'Sat');
  refuses(readDays, /backwards/, 'Fri-Mon');
  refuses(readDays, /not a list of days/, 'not Mon', '1,3', 'Mon-', 'Mon every other week');
  refuses(readDays, /names no day/, '-');
});

test('phones are read as people type them', () => {
  const american = readPhone('US');
  readsAs(american, '+16505550101', '(650) 555-0101', '650.555.0101', '1 650 555 0101');
  readsAs(american, '+16505550101', '6505550101.0', "'+16505550101", '\u202a650‑555‑0101\u202c');
  readsAs(readPhone('GB'), '+447700900123', '07700 900123', '7700900123', '+44 (0)7700 900123');
  refuses(american, /scientific notation/, '6.51E+09', '6,51E+09', '7E+09', '6.5055501e9');
  refuses(american, /Excel rounded/, '6510000000');
  refuses(american, /extension/, '650-555-0101 x12');
  refuses(american, /not one whole phone/, '555-0101', '650-555-0101 / 650-555-0102', 'none');
});

test('degrees take a point or a comma, and nothing that could be misread', () => {
  readsAs(readDegrees, -122.4306, '-122.4306', '-122,4306', '−122.4306°');
  refuses(readDegrees, /not decimal degrees/, '-1.224.306', '122.4306 W', '374,561', '0x10');
});

test('a term is its weekdays, less the excepted days and ranges', () => {
  const except = ['2027-3-9, 2027/03/11..2027-03-15', '2027-03-17'];
  const { schoolDays } = readTerm({ from: '2027-03-08', to: '2027-03-17', except });
  assert.deepEqual([...schoolDays], ['2027-03-08', '2027-03-10', '2027-03-16']);
});

test('a date that could be misread is refused', () => {
  const term = (options) => () => readTerm({ from: '2027-03-01', to: '2027-03-31', ...options });
  assert.throws(term({ from: '03/01/2027' }), /--from: "03\/01\/2027" is not written year first/);
  assert.throws(term({ except: '2027-02-30' }), /--except: .* is not a day of the calendar/);
  assert.throws(term({ except: '2027-03-09..2027-03-08' }), /is not a range/);
  assert.throws(term({ to: '2027-02-28' }), /is before --from/);
  assert.throws(term({ to: '2072-03-31' }), /at most 400/);
});
