import { expect } from 'playwright/test';

import { ROUTES } from '../../../server/demo/town.js';

const [TOWN_ROUTE] = ROUTES;

/** A place in the demo's town, this share of the way from the first stop to Maya's. */
export const townFix = (share, extra) => {
  const [first, oak] = TOWN_ROUTE.stops;
  const between = (axis) => first[axis] + (oak[axis] - first[axis]) * share;
  return { lat: between('lat'), lng: between('lng'), ...extra };
};

/** Moves Maya's trip onto the bundled tiles, and starts it at its first stop. */
export const startInTown = async (world) => {
  const trip = world.tripFor({ riders: ['maya'], routeId: TOWN_ROUTE.id, stopTimes: undefined });
  await world.saveRoster({ routes: [TOWN_ROUTE], trips: [trip] });
  await world.event('route_started');
  await world.fix(0, townFix(0, { heading: 90, speedKph: 30 }));
};

export const card = (phone, child = 'Maya') => phone.page.getByTestId(`card-${child}`);

export const sheet = (phone) => phone.page.getByTestId('map-sheet');

export const openMap = async (phone, child = 'Maya') => {
  await card(phone, child).getByText(phone.t('home.openMap')).click();
  await expect(phone.page.getByTestId('stop-marker')).toBeVisible();
};

/** Where a marker is on the screen once it has come to rest. */
export const restingPlace = (phone, testId) =>
  phone.page.getByTestId(testId).evaluate(async (marker) => {
    const STILL_FRAMES = 20;
    let [last, still] = [{}, 0];
    while (still < STILL_FRAMES) {
      await new Promise(requestAnimationFrame);
      const { x, y, width, height } = marker.getBoundingClientRect();
      const now = { x: x + width / 2, y: y + height / 2 };
      still = now.x === last.x && now.y === last.y ? still + 1 : 0;
      last = now;
    }
    return last;
  });

/** How many points apart the bus and the stop come to rest. */
export const busToStop = async (phone) => {
  const bus = await restingPlace(phone, 'bus-marker');
  const stop = await restingPlace(phone, 'stop-marker');
  return Math.round(Math.hypot(bus.x - stop.x, bus.y - stop.y));
};

/**
 * Touches the screen with one finger for each `[from, to]`, moving them over `steps` frames.
 */
export const swipe = async (page, fingers, steps = 12) => {
  const session = await page.context().newCDPSession(page);
  const touch = (type, share) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map(([[x0, y0], [x1, y1]], id) => ({
        id,
        x: x0 + (x1 - x0) * share,
        y: y0 + (y1 - y0) * share,
      })),
    });
  await touch('touchStart', 0);
  for (let step = 1; step <= steps; step += 1) await touch('touchMove', step / steps);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
};
