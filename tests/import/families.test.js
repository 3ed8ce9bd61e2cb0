import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PHONES, startCompany } from './support/company.js';
import { addingChildren, inTurn, replacing } from './support/folder.js';

const withoutJose = replacing(/^00533.*\n/gm, '');

const refused = async (company, edits, cause) => {
  const before = await company.roster();
  const { code, stderr } = await company.tryImport(edits);
  assert.equal(code, 1);
  assert.match(stderr, cause);
  assert.deepEqual(await company.roster(), before);
};

test('a guardian struck from the sheet loses the child at once', async (t) => {
  const company = await startCompany(t);
  await company.load();
  const luis = await company.signIn(PHONES.luis);
  const report = await company.load({
    riders: replacing('Luis,650-555-0102', ','),
    stops: replacing('07:25', '07:20'),
  });
  assert.match(report, /- Luis \(\+16505550102\) no longer sees Maya/);
  assert.deepEqual(
    [await luis.childNames(), await luis.rides(), await luis.alerts()],
    [[], [], []]
  );
});

test('a child struck from the sheet loses their rides, and the parent is told once', async (t) => {
  const company = await startCompany(t);
  await company.load({ riders: addingChildren(8) });
  const renee = await company.signIn(PHONES.renee);
  const edits = { riders: inTurn(addingChildren(8), withoutJose) };
  assert.match(await company.load(edits), /- José \(00533\)/);
  assert.deepEqual(await renee.rides(), []);
  const [alert, ...more] = await renee.alerts();
  assert.match(alert.body, /removed from the schedule\. 20 rides changed/);
  assert.deepEqual(more, []);
  assert.match(await company.load(edits), /Nothing to change/);
});

test('removing over a tenth of the riders needs --allow-removals', async (t) => {
  const company = await startCompany(t);
  await company.load({ riders: addingChildren(7) });
  const edits = { riders: inTurn(addingChildren(7), withoutJose) };
  assert.match(await company.load(edits, '--dry-run'), /removes 1 of 9 riders/);
  await refused(company, edits, /removes 1 of 9 riders.*--allow-removals/);
  assert.match(await company.load(edits, '--allow-removals'), /Rides: .* 20 removed/);
});

test('a sheet filtered to mornings, or with its phones shifted, is refused too', async (t) => {
  const company = await startCompany(t);
  const everyone = addingChildren(8);
  await company.load({ riders: everyone });
  const mornings = inTurn(everyone, replacing(/^.*Harbor PM.*\n/gm, ''));
  await refused(company, { riders: mornings }, /every afternoon ride from 10 of 10/);
  const strangers = inTurn(everyone, replacing('Kim,650', 'Lee,415'));
  await refused(company, { riders: strangers }, /a guardian from 8 of 10/);
});

test('ids that lost their leading zeros are refused', async (t) => {
  const company = await startCompany(t);
  await company.load();
  await refused(company, { riders: replacing(/^00/gm, '') }, /"417" was imported as "00417"/);
});

test("a guardian's new phone keeps their decisions and ends the old sessions", async (t) => {
  const company = await startCompany(t);
  await company.load();
  const oldPhone = await company.signIn(PHONES.renee);
  await oldPhone.skip((await oldPhone.rides())[0]);
  await company.load({ riders: replacing('555 0103', '555 0199') });
  assert.equal((await oldPhone.get('/me')).status, 401);
  const [first] = await (await company.signIn('+16505550199')).rides();
  assert.equal(first.decision.mine, true);
});

test('another guardian in the same cell gets an account of their own', async (t) => {
  const company = await startCompany(t);
  await company.load({ riders: replacing('Renée', 'Foster parent') });
  await company.load({ riders: replacing('Renée,+1 650 555 0103', 'Foster parent,6505550199') });
  assert.equal((await company.roster()).parents.length, 4);
  assert.deepEqual(await (await company.signIn(PHONES.renee)).childNames(), []);
});

const register = (company, displayName, children = []) =>
  company.client.post('/provider/roster', {
    parents: [{ id: 'p-1', phone: PHONES.renee, displayName }],
    children: children.map((id) => ({ id, firstName: 'Zoe', schoolName: 'A', parentIds: ['p-1'] })),
  });

test('a parent made through the API keeps their account and their other children', async (t) => {
  const company = await startCompany(t);
  await register(company, 'Renee Dubois', ['c-1']);
  const renee = await company.signIn(PHONES.renee);
  await company.load();
  assert.deepEqual((await renee.childNames()).sort(), ['José', 'Zoe']);
});

test("the phone of an unrelated child's guardian is refused", async (t) => {
  const company = await startCompany(t);
  await register(company, 'Bob', ['c-1']);
  await refused(company, {}, /row 4, column "phone": Renée's phone is registered to Bob/);
});

test("a number's earlier holder is signed out before it gets a child", async (t) => {
  const company = await startCompany(t);
  await register(company, 'Bob');
  const bob = await company.signIn(PHONES.renee);
  await company.load();
  assert.equal((await bob.get('/me/children')).status, 401);
});
