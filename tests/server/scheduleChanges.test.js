import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addDays, formatDay } from '../../rules/time.js';
import { bodiesOf, setUp } from '../support/setUp.js';
import { placeAt } from '../support/world.js';

const termOf = async (t) => {
  const { world, ana } = await setUp(t, { trip: false });
  const dates = [-1, 1, 2, 3].map((days) => addDays(world.today(), days));
  const trips = (changes) =>
    dates.map((date) =>
      world.tripFor({ id: date, date, time: '07:30', riders: ['maya'], ...changes })
    );
  await world.saveRoster({ trips: trips() });
  const told = async () => bodiesOf(await ana.alerts('schedule_changed'));
  return {
    world,
    ana,
    dates,
    trips,
    told,
    ride: `Maya's morning ride on ${formatDay(dates[1], 'en')}`,
  };
};

test('one call tells of a changed term once, on the earliest ride to come, and keeps decisions', async (t) => {
  const { world, ana, trips, told, ride } = await termOf(t);
  assert.deepEqual(await told(), []);
  const before = await ana.rides();
  await ana.put(`/rides/${before[2].id}/decision`, { decision: 'skipped' });
  await world.saveRoster({
    trips: trips({ time: '07:20', vehicleNumber: '7', driverId: 'sam' }).reverse(),
  });

  assert.deepEqual(await told(), [
    `${ride} changed. New time: 7:20 AM (was 7:30 AM). New bus: 7 (was 12). New driver: Sam. 3 rides changed in all.`,
  ]);
  const after = await ana.rides();
  assert.deepEqual(
    after.map(({ id }) => id),
    before.map(({ id }) => id)
  );
  assert.deepEqual(
    [after[1].lastEvent.type, after[2].childStatus],
    ['schedule_changed', 'skipped']
  );
});

test('a new aide only refreshes the app', async (t) => {
  const { world, ana, trips, told } = await termOf(t);
  const socket = await ana.connect();
  await world.saveRoster({ trips: trips({ aideId: null }) });
  await socket.next('refresh');
  assert.deepEqual(await told(), []);
});

test('calls that share a changeId tell once, and a later change tells again', async (t) => {
  const { world, trips, told } = await termOf(t);
  const change = async (time) => {
    for (const trip of trips({ time })) {
      await world.saveRoster({ trips: [trip], changeId: 'same', rideChanges: { maya: 3 } });
    }
    await world.saveRoster({ changeId: 'same', changeDone: true });
  };
  await change('07:20');
  assert.match((await told()).join('|'), /^[^|]*3 rides changed in all.$/);
  await change('07:10');
  assert.equal((await told()).length, 2);
});

test('a child moved to another bus keeps the ride and its skip', async (t) => {
  const { world, ana, trips, told, ride } = await termOf(t);
  const { id } = (await ana.rides())[1];
  await ana.put(`/rides/${id}/decision`, { decision: 'skipped' });
  await world.saveRoster({
    trips: [trips({ riders: [] })[1], { ...trips({ vehicleNumber: '7' })[1], id: 'other' }],
  });
  assert.deepEqual(await told(), [`${ride} changed. New bus: 7 (was 12).`]);
  assert.equal((await ana.get(`/rides/${id}`)).body.childStatus, 'skipped');
});

test('a removed trip is told, and its alert outlives it', async (t) => {
  const { world, ana, dates, told, ride } = await termOf(t);
  assert.equal((await world.provider.delete(`/provider/trips/${dates[1]}`)).status, 204);
  assert.deepEqual(await told(), [`${ride} was removed from the schedule.`]);
  assert.equal((await ana.rides()).length, 3);
});

test('a stop that moves down the road is told; a nudged pin is not', async (t) => {
  const { world, told } = await termOf(t);
  const moveOak = (metres, name) => {
    const [route] = world.roster.routes;
    const stops = route.stops.map((stop) =>
      stop.id === 'oak' ? { ...stop, ...placeAt(metres), name } : stop
    );
    return world.saveRoster({ routes: [{ ...route, stops }] });
  };
  await moveOak(2020, 'Oak & 3rd');
  assert.deepEqual(await told(), []);
  await moveOak(2400, 'Oak & 6th');
  assert.match((await told()).join(), /New stop: Oak & 6th. 3 rides changed in all.$/);
});

test('a change to another stop of the same name is told', async (t) => {
  const { world, trips, told } = await termOf(t);
  const [route] = world.roster.routes;
  await world.saveRoster({
    routes: [{ ...route, stops: route.stops.map((stop) => ({ ...stop, name: 'Main St' })) }],
  });
  await world.saveRoster({
    trips: trips({ rides: [{ childId: 'maya', stopId: 'elm', scheduledTime: '07:30' }] }),
  });
  assert.match((await told()).join(), /New stop: Main St/);
});
