import assert from 'node:assert/strict';
import { test } from 'node:test';

import { prepared } from '../../server/db/prepared.js';
import { insertRows } from '../../server/db/rows.js';
import { together } from '../../server/db/together.js';
import { transact } from '../../server/db/transact.js';
import { setUp } from '../support/setUp.js';

const AWKWARD_NAME = 'Zoë "$1" \\ O’Neil 🚌';

const stopsFrom = prepared((db, sequence) =>
  db.selectFrom('stops').selectAll().where('sequence', '>=', sequence).orderBy('id')
);
const childrenNamed = prepared((db, names) =>
  db.selectFrom('children').selectAll().where('firstName', 'in', [names]).orderBy('id')
);
const rename = prepared((db, from, to) =>
  db
    .updateTable('children')
    .set({ firstName: to })
    .where('firstName', '=', from)
    .returning('firstName')
);

test('statements sent together give what they give one by one', async (t) => {
  const { db } = (await setUp(t)).server;
  const [renamed] = await together(db, (joint) => [
    rename(joint, 'Maya', AWKWARD_NAME),
    stopsFrom(joint, 0),
  ]);
  assert.deepEqual(renamed, [{ firstName: AWKWARD_NAME }]);

  const read = (from) => [
    stopsFrom(from, 2),
    childrenNamed(from, []),
    childrenNamed(from, [AWKWARD_NAME, 'Leo']),
  ];
  const apart = await Promise.all(read(db));
  assert.deepEqual(
    apart.map((rows) => rows.length > 0),
    [true, false, true]
  );
  assert.deepEqual(await together(db, read), apart);
});

test('one statement that fails undoes those sent with it', async (t) => {
  const { context, db } = (await setUp(t)).server;
  const orphan = { parentId: 'nobody', type: 'boarded', enabled: 0 };

  const work = (tx) =>
    together(tx.db, (joint) => [
      insertRows(joint, 'alertPreferences', [orphan]),
      rename(joint, 'Maya', 'May'),
    ]);

  await assert.rejects(transact(context, work), /foreign key/i);
  assert.equal((await childrenNamed(db, ['Maya'])).length, 1);
});
