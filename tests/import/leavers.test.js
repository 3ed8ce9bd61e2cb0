import assert from 'node:assert/strict';
import { test } from 'node:test';

import { day, imported, PHONES, TERM } from './support/company.js';
import { addingChildren, replacing, rosterFolder } from './support/folder.js';
import { runImport } from '../../server/import/runImport.js';

const WITHOUT_MAYA = [{ riders: replacing(/^00417.*\n/gm, '') }, '--allow-removals'];
const NEXT_TERM = ['--from', day(14), '--to', day(18)];
const STILL_SEEN = /still seen by their guardians: Maya \(00417\)/;

test('a child struck from the sheet is hidden from their guardians, who are told why', async (t) => {
  const { company, ana } = await imported(t);
  await company.report('boarded', 'Harbor AM', { childId: '00417' });
  await company.report('dropped_off', 'Harbor AM', { childId: '00417' });
  await company.report('route_completed', 'Harbor AM');
  assert.match(await company.load(...WITHOUT_MAYA), /- Ana \(\+16505550101\) no longer sees Maya/);
  assert.deepEqual([await ana.childNames(), await ana.rides()], [[], []]);
  const [alert, ...more] = await ana.alerts();
  assert.match(`${alert.title} ${alert.body}`, /Maya.*removed from the schedule/);
  assert.deepEqual(more, []);
  const { frames } = (await ana.get('/me/sync?after=0')).body;
  assert.deepEqual(
    frames.filter(({ kind }) => kind === 'alert').map(({ data }) => data.id),
    [alert.id]
  );
  assert.match(await company.load(...WITHOUT_MAYA), /Nothing to change/);

  await company.load();
  assert.deepEqual(await ana.childNames(), ['Maya']);
});

test('deleting a child who has left takes that last alert too', async (t) => {
  const { company, ana } = await imported(t);
  await company.load(...WITHOUT_MAYA);
  await company.client.delete('/provider/children/00417');
  assert.deepEqual(await ana.alerts(), []);
  assert.doesNotMatch(JSON.stringify((await ana.get('/me/sync?after=0')).body), /Maya/);
});

test('a child struck from the sheet while on the bus is followed until it is in', async (t) => {
  const { company, ana } = await imported(t);
  await company.report('route_started', 'Harbor AM');
  assert.match(await company.load(...WITHOUT_MAYA), STILL_SEEN);
  assert.deepEqual(
    (await ana.rides()).map(({ state }) => state),
    ['active']
  );
  await company.report('route_completed', 'Harbor AM');
  await company.load(...WITHOUT_MAYA);
  assert.deepEqual(await ana.childNames(), []);
  assert.deepEqual(
    (await ana.alerts()).map(({ facts }) => facts.removed),
    [true]
  );
});

test('a struck child who was not scanned off keeps their guardians until they are', async (t) => {
  const { company, ana } = await imported(t);
  await company.report('boarded', 'Harbor AM', { childId: '00417' });
  await company.report('route_completed', 'Harbor AM');
  assert.match(await company.load(...WITHOUT_MAYA), STILL_SEEN);
  await company.report('dropped_off', 'Harbor AM', { childId: '00417' });
  assert.equal((await ana.alerts()).at(-1).type, 'dropped_off');
  await company.load(...WITHOUT_MAYA);
  assert.deepEqual(await ana.childNames(), []);
});

test('a sibling who was added through the API keeps the imported guardians', async (t) => {
  const { company, ana } = await imported(t);
  const maya = (await company.roster()).children.find(({ firstName }) => firstName === 'Maya');
  await company.client.post('/provider/roster', {
    children: [{ ...maya, id: 'api-1', firstName: 'Leo' }],
  });
  assert.match(await company.load(), /Nothing to change/);
  assert.deepEqual(await ana.childNames(), ['Maya', 'Leo']);
});

test("an import cut off after removing a child's rides takes them away when run again", async (t) => {
  const { company, ana } = await imported(t);
  const post = (path, body) =>
    body.children ? Promise.reject(new Error('Cut off.')) : company.client.post(path, body);
  const tools = { client: { ...company.client, post }, out: { write: () => {} } };
  await assert.rejects(
    runImport(rosterFolder(WITHOUT_MAYA[0]), { ...TERM, allowRemovals: true }, tools),
    /Cut off/
  );
  assert.deepEqual([await ana.childNames(), await ana.rides()], [['Maya'], []]);
  await company.load(...WITHOUT_MAYA);
  assert.deepEqual(await ana.childNames(), []);
});

test("a child who is not in next term's sheet keeps their guardians for this term", async (t) => {
  const { company, ana } = await imported(t);
  assert.match(await company.load(...WITHOUT_MAYA, ...NEXT_TERM), STILL_SEEN);
  assert.equal((await ana.rides()).length, 16);
});

test("last term's children leave with the next import, and many need the flag", async (t) => {
  const { company } = await imported(t, { riders: addingChildren(6) });
  company.server.clock.advance(Date.parse(day(13)) - Date.now());
  const { stderr } = await company.tryImport({}, ...NEXT_TERM);
  assert.match(stderr, /takes 6 of 8 children from their guardians.*--allow-removals/);
  await company.load({}, ...NEXT_TERM, '--allow-removals');
  assert.deepEqual(await (await company.signIn('+16505551000')).childNames(), []);
  assert.deepEqual(await (await company.signIn(PHONES.renee)).childNames(), ['José']);
});
