import { test as base, expect } from 'playwright/test';

import { createPhone } from './phone.js';
import { instantOf } from '../../../rules/time.js';
import { startTestServer } from '../../support/testServer.js';
import { createWorld } from '../../support/world.js';

const TIMEZONE = 'America/New_York';

/** A Wednesday, far from midnight, so that no test depends on when it runs. */
export const SCHOOL_DAY = '2027-03-10';

/** Every test gets a real server and database of its own, one provider, and a phone. */
export const test = base.extend({
  startAt: [instantOf(SCHOOL_DAY, '07:00', TIMEZONE), { option: true }],
  worldOptions: [{}, { option: true }],
  phoneOptions: [{}, { option: true }],

  server: async ({ startAt }, provide) => {
    const server = await startTestServer({ startAt });
    await provide(server);
    await server.stop();
  },

  world: async ({ server, worldOptions }, provide) => {
    const settings = { timezone: TIMEZONE, ...worldOptions.settings };
    await provide(await createWorld(server, { ...worldOptions, settings }));
  },

  phones: async ({ browser, server }, provide) => {
    const all = [];
    const add = async (options) => {
      const phone = await createPhone(browser, server, { timezoneId: TIMEZONE, ...options });
      all.push(phone);
      return phone;
    };
    await provide({ all, add });
    await Promise.all(all.map(({ context }) => context.close()));
    expect(all.flatMap(({ problems }) => problems)).toEqual([]);
  },

  newPhone: ({ phones }, provide) => provide(phones.add),

  phone: async ({ newPhone, phoneOptions }, provide) => provide(await newPhone(phoneOptions)),

  /** Moves the clocks of the server and of every phone, and runs the server's timed work. */
  passTime: ({ server, phones }, provide) =>
    provide(async (ms) => {
      server.clock.advance(ms);
      await Promise.all(phones.all.map((phone) => phone.followServerClock()));
      await server.tick();
    }),
});

export { expect };
