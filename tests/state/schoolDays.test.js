import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { waitFor } from '../support/waitFor.js';
import { createScene, rideOf } from './support/scene.js';
import { MINUTE } from '../../rules/durations.js';

const CHILDREN = { maya: 'Maya', leo: 'Leo' };
const DAYS = Number(process.env.SCHOOL_DAYS ?? 12);

const sometimes = (event) => fc.constantFrom([event], [event], []);

/** A scan that may be missed, tapped twice, or withdrawn. */
const scan = (type, childId, minute) => {
  const made = { id: `${type}-${childId}`, type, childId, minute };
  const doubleTap = { ...made, id: `${made.id}-again`, minute: minute + 0.1 };
  const withdrawal = { id: `${made.id}-void`, type: 'corrected', voids: made.id, minute: 39 };
  return fc.constantFrom([made], [made], [], [made, doubleTap], [made, withdrawal]);
};

const schoolDay = fc
  .tuple(
    sometimes({ id: 'start', type: 'route_started', minute: 0 }),
    sometimes({ id: 'long-delay', type: 'delayed', delayMinutes: 9, minute: 3 }),
    sometimes({ id: 'short-delay', type: 'delayed', delayMinutes: 3, minute: 6 }),
    ...Object.keys(CHILDREN).flatMap((id) => [
      scan('boarded', id, 10),
      scan('dropped_off', id, 30),
    ]),
    sometimes({ id: 'end', type: 'route_completed', minute: 35 }),
    fc.constantFrom([], [], [], [{ id: 'cancel', type: 'cancelled', minute: 20 }])
  )
  .map((parts) => parts.flat());

const comeOnline = async (phone) => {
  if (!phone.radio.connected) phone.setAirplaneMode(false);
  await phone.reaches('liveAtom', true);
  await phone.reaches('loadStatusAtom', 'loaded');
};

const FAULTS = {
  none: (_, phone) => comeOnline(phone),
  socketDrop: ({ server }) => server.dropSockets(),
  serverRestart: ({ server }) => server.restart(),
  airplaneMode: (_, phone) => phone.setAirplaneMode(phone.radio.connected),
  lostAlertFrame: async (_, phone) => {
    await comeOnline(phone);
    phone.radio.lets = ({ kind }) => {
      if (kind === 'alert') phone.radio.lets = () => true;
      return kind !== 'alert';
    };
  },
  appRestart: async (_, phone) => {
    phone.kill();
    // One raised in the instant before its mark was saved comes again, and replaces itself by id.
    const saved = JSON.parse(phone.device.storage.get('cache')).account.announced.alerts;
    const unsaved = phone.read('alertsAtom').filter(({ number }) => number > saved);
    phone.device.raised = phone.device.raised.filter(({ id }) => !unsaved.some((a) => a.id === id));
    await phone.launch();
  },
};

/** A day, and how it is delivered: shuffled, partly twice, in batches with a fault before each. */
const deliveredDay = schoolDay.chain((events) =>
  fc.record({
    events: fc.constant(events),
    arrivals: fc.subarray(events).chain((twice) => {
      const all = [...events, ...twice];
      return fc.shuffledSubarray(all, { minLength: all.length });
    }),
    steps: fc.array(
      fc.tuple(
        fc.integer({ min: 1, max: 4 }),
        fc.constantFrom(...Object.keys(FAULTS), 'none', 'lostAlertFrame')
      ),
      {
        minLength: 6,
        maxLength: 10,
      }
    ),
  })
);

const standingScans = (events, childId) =>
  events.filter(
    (event) => event.childId === childId && !events.some(({ voids }) => voids === event.id)
  );

/** What the day comes to, worked out from the story and not from the order of arrival. */
const expectedRide = (events, childId) => {
  const has = (id) => events.some((event) => event.id === id);
  const states = { cancel: 'cancelled', end: 'completed', start: 'active' };
  const delays = { 'short-delay': 3, 'long-delay': 9 };
  const lastScan = standingScans(events, childId).at(-1)?.type;
  return {
    state: states[Object.keys(states).find(has)] ?? 'scheduled',
    delayMinutes: delays[Object.keys(delays).find(has)] ?? null,
    childStatus: { boarded: 'on_board', dropped_off: 'dropped_off' }[lastScan] ?? 'expected',
  };
};

// Whether the server has raised a missing-scan alarm yet depends on the time, not on the events.
const BEFORE_ALARM = { boarding_missing: 'expected', drop_off_missing: 'on_board' };

const play = async (scene, phone, { arrivals, steps }) => {
  const start = scene.server.clock.now() - 40 * MINUTE;
  const waiting = arrivals.map(({ minute, ...event }) => {
    return { ...event, tripId: 'trip-1', at: new Date(start + minute * MINUTE).toISOString() };
  });
  for (const [size, fault] of [...steps, [Infinity, 'none']]) {
    // Faults after the last event would only give a reload the chance to hide a loss.
    if (waiting.length === 0) break;
    await FAULTS[fault](scene, phone);
    const events = waiting.splice(0, size);
    // A restart can cut the provider's connection too, and then it sends the batch again.
    const results = await waitFor(() => scene.world.postEvents(events).catch(() => null));
    assert.ok(results.every(({ status }) => status !== 'rejected'));
  }
  phone.radio.lets = () => true;
  phone.setAirplaneMode(true);
  phone.setAirplaneMode(false);
};

const checkDay = async (t, day) => {
  const scene = await createScene(t, { minutesAway: -30 });
  const phone = await scene.signIn('ana');
  await phone.app.saveCache();
  const witness = await scene.world.signIn('ana');
  await play(scene, phone, day);

  const alerts = await waitFor(async () => {
    await scene.caughtUp(phone);
    const { body } = await witness.get('/me/alerts?limit=200');
    const { announced, seq } = phone.read('accountAtom');
    const level = (await witness.get('/me/cursor')).body.seq === seq;
    return level && announced.alerts >= (body[0]?.number ?? 0) && body;
  });
  assert.deepEqual(phone.read('alertsAtom'), alerts);
  const raised = phone.device.raised.map(({ id }) => id);
  assert.equal(new Set(raised).size, raised.length, 'a notification was doubled');
  for (const { id, voided, title } of alerts) {
    assert.equal(phone.device.tray.has(id), !voided, title);
  }

  for (const [childId, name] of Object.entries(CHILDREN)) {
    const { id, state, delayMinutes, childStatus } = rideOf(phone, name);
    assert.deepEqual(
      { state, delayMinutes, childStatus: BEFORE_ALARM[childStatus] ?? childStatus },
      expectedRide(day.events, childId)
    );
    for (const type of ['boarded', 'dropped_off']) {
      const told = alerts.filter((a) => a.rideId === id && a.type === type && !a.voided);
      const scanned = standingScans(day.events, childId).some((event) => event.type === type);
      assert.equal(told.length, Number(scanned), `${name} ${type}`);
    }
  }
};

fc.sample(deliveredDay, { seed: 2027, numRuns: DAYS }).forEach((day, index) =>
  test(`random school day ${index + 1}: nothing lost or doubled, whatever the order`, (t) =>
    checkDay(t, day))
);
