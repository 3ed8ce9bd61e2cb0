import { expect, test } from './support/fixtures.js';
import { busToStop, openMap, restingPlace, startInTown, swipe, townFix } from './support/map.js';
import { SECOND } from '../../rules/durations.js';

test.beforeEach(async ({ phone, world }) => {
  await startInTown(world);
  await phone.signIn(world.phones.ana);
  await openMap(phone);
  await expect(phone.page.getByTestId('bus-marker')).toBeInViewport();
});

test('the bundled tiles name the streets', async ({ phone }) => {
  await expect(phone.page.getByTestId('tile-layer')).toContainText('Main St');
});

test('the marker glides to a new fix while the tiles stay untouched', async ({
  phone,
  world,
  passTime,
}) => {
  const before = await busToStop(phone);
  const seen = await phone.page.evaluateHandle(() => {
    const changes = { 'tile-layer': 0, 'bus-marker': 0 };
    for (const id of Object.keys(changes)) {
      new MutationObserver(() => (changes[id] += 1)).observe(
        document.querySelector(`[data-testid=${id}]`),
        { attributes: true, childList: true, subtree: true }
      );
    }
    return changes;
  });
  await passTime(20 * SECOND);
  await world.fix(0, townFix(0.5));
  await expect.poll(() => busToStop(phone)).toBeLessThan(before * 0.55);
  const changes = await seen.jsonValue();
  expect(changes['tile-layer']).toBe(0);
  expect(changes['bus-marker']).toBeGreaterThan(2);
});

test('the arrow keeps its heading when the bus stops', async ({ phone, world, passTime }) => {
  const arrow = phone.page.getByTestId('bus-arrow');
  const before = await busToStop(phone);
  await passTime(20 * SECOND);
  await world.fix(0, townFix(0.3, { heading: 0, speedKph: 0 }));
  await expect.poll(() => busToStop(phone)).toBeLessThan(before);
  await expect(arrow).toHaveAttribute('style', /rotate\(90deg\)/);
  await passTime(20 * SECOND);
  await world.fix(0, townFix(0.6, { heading: 45, speedKph: 25 }));
  await expect(arrow).toHaveAttribute('style', /rotate\(45deg\)/);
});

test('a dragged map stays where it was put, until it is recentred', async ({
  phone,
  world,
  passTime,
}) => {
  const home = await restingPlace(phone, 'stop-marker');
  await swipe(phone.page, [
    [
      [330, 450],
      [30, 200],
    ],
  ]);
  const dragged = await restingPlace(phone, 'stop-marker');
  expect(home.x - dragged.x).toBeGreaterThan(200);

  const before = await busToStop(phone);
  await passTime(20 * SECOND);
  await world.fix(0, townFix(0.1));
  await expect.poll(() => busToStop(phone)).toBeLessThan(before);
  expect(await restingPlace(phone, 'stop-marker')).toEqual(dragged);

  await phone.button('Recenter the map').click();
  await expect(phone.page.getByTestId('bus-marker')).toBeInViewport({ ratio: 1 });
  await expect(phone.page.getByTestId('stop-marker')).toBeInViewport({ ratio: 1 });
});

test('a pinch and the wheel zoom, and the tiles are then drawn sharp again', async ({ phone }) => {
  const layer = phone.page.getByTestId('tile-layer');
  const before = await busToStop(phone);
  await swipe(phone.page, [
    [
      [160, 300],
      [100, 300],
    ],
    [
      [230, 300],
      [290, 300],
    ],
  ]);
  const pinched = await busToStop(phone);
  expect(pinched).toBeGreaterThan(before * 1.5);
  await expect(layer).toHaveAttribute('style', /scale\(1\)/);

  await phone.page.mouse.move(200, 300);
  await phone.page.mouse.wheel(0, 400);
  await expect.poll(() => busToStop(phone)).toBeLessThan(pinched * 0.7);
  await expect(layer).toHaveAttribute('style', /scale\(1\)/);
});

test('the map follows a bus that leaves the screen', async ({ phone, world, passTime }) => {
  const home = await restingPlace(phone, 'stop-marker');
  await passTime(100 * SECOND);
  await world.fix(0, townFix(-4));
  await expect.poll(() => restingPlace(phone, 'stop-marker')).not.toEqual(home);
  await restingPlace(phone, 'bus-marker');
  await expect(phone.page.getByTestId('bus-marker')).toBeInViewport({ ratio: 1 });
});
