import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openDatabase } from '../../server/db/openDatabase.js';
import { createPostgresRelay } from '../../server/signals/postgresRelay.js';
import { startPostgres } from '../support/postgres.js';
import { waitFor } from '../support/waitFor.js';

const skip = process.env.TEST_DATABASE !== 'postgres' && 'SQLite has one node';

test(
  'signals far over the NOTIFY limit cross whole, from two nodes at once',
  { skip },
  async (t) => {
    const databaseUrl = await (await startPostgres()).createDatabase();
    const db = await openDatabase(databaseUrl);
    const heard = [];
    const join = (onSignal) => createPostgresRelay({ db, databaseUrl, log: console, onSignal });
    const listener = join((...signal) => heard.push(signal));
    const senders = [join(), join()];
    t.after(async () => {
      for (const relay of [listener, ...senders]) await relay.close();
      await db.destroy();
    });
    await listener.listen();

    const sent = senders.map((sender, index) => [`from ${index}`, [String(index).repeat(50_000)]]);
    senders.forEach((sender, index) => sender.send(...sent[index]));
    await waitFor(() => heard.length === sent.length);
    assert.deepEqual(heard.sort(), sent);
  }
);
