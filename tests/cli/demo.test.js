import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { describe, test } from 'node:test';

import { runCommand } from './command.js';
import { visitDemo } from './demoVisit.js';
import { scratchFolder } from '../support/scratchFolder.js';

const MOMENTS = {
  'on a school morning': { at: '2027-03-10T13:40:00Z', today: '2027-03-10' },
  'across midnight on a Saturday': { at: '2027-03-07T05:58:10Z', today: '2027-03-06' },
};

const secondsBetween = (from, to) => (Date.parse(to.at) - Date.parse(from.at)) / 1000;
const fromDispatch = ({ sender }) => sender === 'dispatch';

describe('the demo', { concurrency: 3 }, () => {
  for (const [moment, { at, today }] of Object.entries(MOMENTS)) {
    test(`picks up within a minute and drops off within three, ${moment}`, async (t) => {
      const { parent, alerted } = await visitDemo(t, { at, env: { TZ: 'America/Chicago' } });

      const [[started], pickups] = [await alerted('route_started'), await alerted('boarded', 2)];
      const dropOffs = await alerted('dropped_off', 2);

      assert.ok(pickups.every((alert) => secondsBetween(started, alert) < 50));
      assert.ok(dropOffs.every((alert) => secondsBetween(started, alert) < 170));
      assert.equal((await alerted('approaching', 2)).length, 2);
      const rides = await parent.get('/me/rides', { query: { from: today, to: '2027-05-01' } });
      const upcoming = rides.filter(({ state }) => state === 'scheduled');
      assert.equal(rides.length - upcoming.length, 2);
      assert.equal(new Set(upcoming.map(({ date }) => date)).size, 30);
    });
  }

  test('plays a missed drop-off, also with no terminal to read from', async (t) => {
    const { demo, alerted } = await visitDemo(t, { args: ['--play', 'missed'] });
    demo.endInput();

    const alarms = await alerted('drop_off_missing');

    assert.deepEqual(
      alarms.map(({ facts }) => facts.child),
      ['Leo']
    );
    assert.equal((await alerted('dropped_off'))[0].facts.child, 'Maya');
  });

  test('plays a correction when asked, after the ride under way', async (t) => {
    const { demo, received, alerted } = await visitDemo(t);
    await alerted('route_started');

    demo.type('Correction ');

    await demo.printed(/That is next/);
    const [[correction], [withdrawn]] = [
      await alerted('corrected'),
      await received('alert', ({ voided }) => voided),
    ];
    assert.deepEqual([withdrawn.type, withdrawn.facts.child], ['boarded', 'Leo']);
    assert.equal(correction.rideId, withdrawn.rideId);
  });

  test('has a labelled stand-in dispatcher, until a person takes over', async (t) => {
    const { demo, parent, received, env } = await visitDemo(t);
    const send = (body) => parent.post('/me/messages', { id: randomUUID(), body });

    await send('Hello?');
    assert.match((await received('message', fromDispatch))[0].body, /^Demo stand-in/);
    demo.type('takeover');
    await demo.printed(/stand-in has left/);
    await send('Is anyone there?');
    await runCommand(['dispatch'], { env, lines: ['reply 1 Yes, this is Pat.'] });

    assert.equal((await received('message', fromDispatch, 2))[1].body, 'Yes, this is Pat.');
  });

  test('never touches DATABASE_URL, and leaves nothing behind', async (t) => {
    const cwd = scratchFolder(t);
    const env = { DATABASE_URL: 'real.db', SMS_URL: 'not a gateway', TMPDIR: cwd };
    const { demo, alerted } = await visitDemo(t, { cwd, env });
    await alerted('route_started');

    const { code, stderr } = await demo.stop('SIGINT');

    assert.deepEqual([code, stderr, fs.readdirSync(cwd)], [0, '', []]);
  });
});
