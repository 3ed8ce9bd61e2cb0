import { BOTH_ENABLED, officeOf, openThread } from './support/dispatch.js';
import { expect, test as base } from './support/fixtures.js';
import { startCommand } from '../cli/command.js';

const test = base.extend({
  /** The real `schoolbus dispatch`, in a process of its own. */
  terminal: async ({ server, world }, provide) => {
    const { type, output, stop } = startCommand(['dispatch'], {
      env: { SCHOOLBUS_URL: server.url, SCHOOLBUS_KEY: world.apiKey },
    });
    await provide({
      type,
      shows: (words) =>
        expect.poll(() => output.stdout + output.stderr, { timeout: 60_000 }).toContain(words),
      received: () => [...output.stdout.matchAll(/^ {2}\| (.*)$/gm)].map(([, body]) => body),
    });
    await stop('SIGKILL');
  },
});

test.use({ worldOptions: { settings: BOTH_ENABLED } });

test('a conversation with schoolbus dispatch outlasts a lost connection and a restart', async ({
  phone,
  world,
  server,
  terminal,
}) => {
  await terminal.shows('Connected to');
  const thread = await openThread(phone, world.phones.ana);
  await thread.send('Parent 1');
  await terminal.shows('| Parent 1');
  terminal.type('reply 1 Office 1');
  await expect(thread.message('Parent 1')).toContainText('Read by dispatch');

  await phone.goOffline();
  await thread.send('Parent 2');
  await thread.send('Parent 3');
  terminal.type('reply 1 Office 2');
  await terminal.shows(': Office 2');
  await phone.goOnline();
  await terminal.shows('| Parent 3');
  await thread.expectBodies(['Parent 1', 'Office 1', 'Office 2', 'Parent 2', 'Parent 3']);

  await server.restart(async () => {
    await terminal.shows('Connection lost');
    await thread.send('Parent 4');
    terminal.type('reply 1 Office 3');
    await thread.send('Parent 5');
    terminal.type('reply 1 Office 4');
    await expect(thread.message('Waiting for signal')).toHaveCount(2);
  });
  await terminal.shows('| Parent 5');
  await terminal.shows(': Office 4');

  const { body: stored } = await (await world.signIn('ana')).get('/me/messages');
  const bodies = stored.map(({ body }) => body).toReversed();
  const from = (side) => bodies.filter((body) => body.startsWith(side));
  expect(from('Parent')).toEqual(['Parent 1', 'Parent 2', 'Parent 3', 'Parent 4', 'Parent 5']);
  expect(from('Office')).toEqual(['Office 1', 'Office 2', 'Office 3', 'Office 4']);
  expect(terminal.received()).toEqual(from('Parent'));
  await thread.expectBodies(bodies);
});

test("a parent's two devices agree, and the other guardian sees nothing", async ({
  phone,
  newPhone,
  world,
}) => {
  const onPhone = await openThread(phone, world.phones.ana);
  const onTablet = await openThread(await newPhone(), world.phones.ana);
  const onLuis = await openThread(await newPhone(), world.phones.luis);

  await onPhone.send('From the phone');
  await onTablet.expectBodies(['From the phone']);
  await onTablet.send('From the tablet');
  await onPhone.expectBodies(['From the phone', 'From the tablet']);
  await officeOf(world).reply('Got both');
  await officeOf(world, 'luis').reply('For Luis');

  for (const thread of [onPhone, onTablet]) {
    await thread.expectBodies(['From the phone', 'From the tablet', 'Got both']);
    await expect(thread.message('Read by dispatch')).toHaveCount(2);
  }
  await onLuis.expectBodies(['For Luis']);
});

test('a reply notifies and counts on Home only while the thread is off screen', async ({
  phone,
  world,
}) => {
  const office = officeOf(world);
  const thread = await openThread(phone, world.phones.ana);
  await office.reply('Seen at once');
  await thread.expectBodies(['Seen at once']);
  await phone.back();
  await expect(phone.button('Dispatch')).toBeVisible();

  await office.reply('Missed');
  await expect(phone.page.getByRole('button', { name: /^Dispatch, 1/ })).toBeVisible();
  await expect.poll(phone.notifications).toMatchObject([{ body: 'Missed' }]);

  await thread.open();
  await phone.back();
  await expect(phone.button('Dispatch')).toBeVisible();
});

test('older messages page in as the parent scrolls, and one tap returns to the newest', async ({
  phone,
  world,
}) => {
  const office = officeOf(world);
  for (let number = 1; number <= 130; number += 1) await office.reply(`Reply ${number}.`);
  const thread = await openThread(phone, world.phones.ana);
  await expect(thread.message('Reply 130.')).toBeInViewport();

  const list = phone.page.getByRole('group', { name: 'Messages' });
  await expect(async () => {
    await list.evaluate((element) => (element.scrollTop = element.scrollHeight));
    await expect(thread.message('Reply 1.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 60_000 });
  await expect(phone.button('Show earlier messages')).toBeHidden();

  await phone.button('Go to the newest message').click();
  await expect(thread.message('Reply 130.')).toBeInViewport();
});

test("days and times follow the provider's clock, labelled on a phone elsewhere", async ({
  newPhone,
  world,
}) => {
  await officeOf(world).reply('Good morning');
  const abroad = await newPhone({ timezoneId: 'Pacific/Auckland' });
  const thread = await openThread(abroad, world.phones.ana);
  await expect(thread.messages).toContainText(/7:0\d AM \(New York time\)/);
  await expect(abroad.page.getByRole('heading', { name: 'Today' })).toBeVisible();
});
