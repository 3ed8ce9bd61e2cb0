import path from 'node:path';

import { expect, test } from './support/fixtures.js';
import { card, openMap, sheet } from './support/map.js';
import { startCommand } from '../cli/command.js';
import { REAL_DATA_MISSING, realDataPath } from '../support/realData.js';

const brooklyn = realDataPath('traces-brooklyn');
const STRETCH = ['--run', 'B63-N-7560-20101123-064453', '--board', '305344', '--alight', '305346'];

// The feed keeps the machine's time, so the server does too, in a zone where it is now morning.
test.use({ startAt: null, worldOptions: { trip: false, settings: { timezone: undefined } } });

const startFeed = (server, world) => {
  const file = path.join(brooklyn, 'runs-2010-11-23.jsonl');
  const options = [...STRETCH, '--rider', world.phones.nora, '--speed', '10', '--wait'];
  const env = { SCHOOLBUS_URL: server.url, SCHOOLBUS_KEY: world.apiKey };
  return startCommand(['feed', file, ...options], { env });
};

/** Runs in the page: at each change of the sheet, notes the ETA and the marker's gap to the line. */
const watchMap = () => {
  const byId = (id) => [...document.querySelectorAll(`[data-testid=${id}]`)];
  const sightings = [];
  const pointsOf = (line) =>
    Array.from({ length: line.getTotalLength() / 2 }, (_, step) =>
      line.getPointAtLength(step * 2).matrixTransform(line.getScreenCTM())
    );
  const note = () => {
    const [marker] = byId('bus-marker');
    const route = byId('route-line').flatMap(pointsOf);
    if (!marker || route.length === 0) return;
    const box = marker.getBoundingClientRect();
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    sightings.push({
      place: `${Math.round(x)},${Math.round(y)}`,
      gap: Math.min(...route.map((point) => Math.hypot(point.x - x, point.y - y))),
      minutes: Number(byId('map-sheet')[0].textContent.match(/(\d+) min to/)?.[1]),
    });
  };
  const everything = { characterData: true, childList: true, subtree: true };
  new MutationObserver(note).observe(byId('map-sheet')[0], everything);
  return sightings;
};

test('a parent follows a recorded Brooklyn run, and is told once of each scan', async ({
  phone,
  server,
  world,
}) => {
  test.skip(!brooklyn, REAL_DATA_MISSING);
  test.slow();
  const feed = startFeed(server, world);
  try {
    await feed.printed(/is ready\./);
    await phone.signIn(world.phones.nora);
    feed.type('');
    feed.endInput();
    await openMap(phone, 'Robin');
    const watched = await phone.page.evaluateHandle(watchMap);
    await expect(sheet(phone)).toContainText(/[1-3] min to/, { timeout: 60_000 });
    await phone.page.screenshot({ path: test.info().outputPath('approaching.png') });
    expect(await feed.finished).toMatchObject({ code: 0 });
    await expect(sheet(phone)).toContainText('Dropped off');

    const sightings = await watched.jsonValue();
    const gaps = sightings.map(({ gap }) => gap).sort((a, b) => a - b);
    expect(new Set(sightings.map(({ place }) => place)).size).toBeGreaterThan(5);
    expect(gaps[Math.floor(gaps.length * 0.8)]).toBeLessThan(12);
    const minutes = sightings.map((sighting) => sighting.minutes).filter(Boolean);
    expect(minutes[0] - minutes.at(-1)).toBeGreaterThanOrEqual(2);
  } finally {
    await feed.stop();
  }

  const scans = ['Robin was picked up', 'Robin was dropped off'];
  const titles = async () => (await phone.notifications()).map(({ title }) => title);
  await expect
    .poll(async () => (await titles()).filter((it) => it.startsWith('Robin was')))
    .toEqual(scans);
  expect((await titles()).filter((title) => title.startsWith('No '))).toEqual([]);
  await phone.back();
  await expect(card(phone, 'Robin')).toContainText('Dropped off');
  await phone.openChip('Alerts');
  for (const scan of scans) {
    await expect(phone.page.getByTestId('alert').filter({ hasText: scan })).toHaveCount(1);
  }
  await phone.page.screenshot({ path: test.info().outputPath('alerts.png') });
});
