import assert from 'node:assert/strict';
import { test } from 'node:test';

import { SECOND } from '../../rules/durations.js';
import { setUp } from '../support/setUp.js';

const maya = { childId: 'maya' };
const summary = async (parent) =>
  (await parent.alerts()).map(({ type, voided }) => (voided ? `struck ${type}` : type));

test('a correction strikes the alert through, and goes to exactly those who got it', async (t) => {
  const { world, ana } = await setUp(t);
  const luis = await world.signIn('luis');
  await luis.put('/me/alert-preferences', [{ type: 'dropped_off', enabled: false }]);
  await world.event('boarded', maya);
  const socket = await ana.connect();
  const { id } = await world.event('dropped_off', maya);
  await ana.put('/me/alert-preferences', [{ type: 'dropped_off', enabled: false }]);
  await world.event('corrected', { voids: id });
  await world.event('corrected', { voids: id });

  assert.deepEqual(await summary(ana), ['boarded', 'struck dropped_off', 'corrected']);
  assert.deepEqual(await summary(luis), ['boarded']);
  assert.match(
    (await socket.next('alert', ({ type }) => type === 'corrected')).body,
    /was a mistake and is withdrawn. The last scan shows Maya on the bus.$/
  );
  const [first, again] = socket.of('alert');
  assert.deepEqual(again, { ...first, voided: true });
  assert.equal((await ana.ride()).childStatus, 'on_board');
});

for (const together of [true, false]) {
  test(`a scan withdrawn ${together ? 'in its own batch' : 'before it arrives'} alerts nobody`, async (t) => {
    const { world, ana } = await setUp(t);
    const scan = world.eventFor('boarded', maya);
    const correction = world.eventFor('corrected', { voids: scan.id });
    for (const batch of together ? [[scan, correction]] : [[correction], [scan]]) {
      await world.postEvents(batch);
    }
    assert.deepEqual(await ana.alerts(), []);
    const ride = await ana.ride();
    assert.equal(ride.childStatus, 'expected');
    const timeline = (await ana.get(`/rides/${ride.id}/events`)).body;
    assert.deepEqual(
      timeline.map(({ type, voided }) => [type, voided]),
      [
        ['boarded', true],
        ['corrected', false],
      ]
    );
  });
}

test('when the first of two taps is withdrawn, the second is announced', async (t) => {
  const { world, ana } = await setUp(t);
  const { id } = await world.event('boarded', { ...maya, agoMs: 30 * SECOND });
  await world.event('boarded', { ...maya, agoMs: 10 * SECOND });
  await world.event('corrected', { voids: id });
  assert.deepEqual(await summary(ana), ['struck boarded', 'boarded', 'corrected']);
});

test('only a scan can be withdrawn', async (t) => {
  const { world } = await setUp(t);
  const { id } = await world.event('cancelled');
  assert.equal((await world.event('corrected', { voids: id })).message, 'voids must name a scan.');
});
