import { parse } from 'csv-parse/sync';
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { setUp } from './setUp.js';
import { scratchFolder } from '../support/scratchFolder.js';

/** José's ride is skipped for `reason`; Maya's is confirmed. */
const withSkip = async (t, reason) => {
  const context = await setUp(t, { minutesAway: 180 });
  const decide = async (name, decision) => {
    const parent = await context.world.signIn(name);
    const [ride] = await parent.rides();
    assert.equal((await parent.put(`/rides/${ride.id}/decision`, decision)).status, 200);
    return ride.date;
  };
  await decide('luis', { decision: 'confirmed' });
  return { ...context, date: await decide('renee', { decision: 'skipped', reason }) };
};

const readCsv = (text) => parse(text, { bom: true, columns: true });

test('the table lists skipped rides only, one line each', async (t) => {
  const { run, date } = await withSkip(t, 'sick\n\x1b[31mtoday');

  const { stdout } = await run(['dispatch', '--skips', date]);

  const [, header, ...rows] = stdout.trimEnd().split('\n');
  assert.match(header, /^Ride +Route +Bus +Time +Stop +Child +Parent +Phone +Reason$/);
  assert.equal(rows.length, 1);
  assert.match(rows[0], /^morning +North.* 12 .* José +Renée.* sick \[31mtoday$/);
});

for (const reason of ['=1+1', '\u202E @SUM(A1), "x"']) {
  test(`the reason ${JSON.stringify(reason)} is text in a spreadsheet`, async (t) => {
    const { run, date } = await withSkip(t, reason);

    const [row] = readCsv((await run(['dispatch', '--skips', date, '--csv'])).stdout);

    assert.equal(row.Child, 'José');
    assert.equal(row.Reason, `'${reason.replace('\u202E ', '')}`);
  });
}

test('a skip for today appears on the desk as it is made, and so does its Undo', async (t) => {
  const { world, start } = await setUp(t, { minutesAway: 90 });
  const renee = await world.signIn('renee');
  const decision = `/rides/${(await renee.ride('José')).id}/decision`;
  const desk = start(['dispatch']);
  await desk.printed(/Nobody is waiting/);

  await renee.put(decision, { decision: 'skipped', reason: 'sick' });
  await desk.printed(/Skipped this morning: José, North AM, bus 12 · sick/);
  await renee.delete(decision);

  await desk.printed(/Expected again this morning: José/);
});

test('the desk saves the CSV, but never over another file', async (t) => {
  const { run, date } = await withSkip(t, 'dentist');
  const file = path.join(scratchFolder(t), 'skipped rides.csv');

  const { stdout } = await run(['dispatch'], { lines: [`csv ${file} ${date}`, `csv ${file}`] });

  assert.equal(readCsv(fs.readFileSync(file))[0].Reason, 'dentist');
  assert.match(stdout, /Cannot save .*already exists/);
});
