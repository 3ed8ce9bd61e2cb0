import {
  BOTH_ENABLED,
  expectStored,
  interceptSends,
  officeOf,
  openThread,
  refuse,
} from './support/dispatch.js';
import { expect, test } from './support/fixtures.js';
import { MINUTE } from '../../rules/durations.js';

test.use({ worldOptions: { minutesAway: 180, settings: BOTH_ENABLED } });

test('a message says that it is waiting, sending, sent and read', async ({
  phone,
  world,
  passTime,
}) => {
  const office = officeOf(world);
  const thread = await openThread(phone, world.phones.ana);
  await phone.goOffline();
  await thread.send('Is the bus late?');
  await expect(thread.messages).toContainText('Waiting for signal');

  let release;
  const released = new Promise((resolve) => (release = resolve));
  await interceptSends(phone, (route) => released.then(() => route.continue()));
  await phone.goOnline();
  await expect(thread.messages).toContainText('Sending…');

  release();
  await expect(thread.messages).toContainText('Sent, not read yet');
  expect(await office.bodies()).toEqual(['Is the bus late?']);

  await passTime(40 * MINUTE);
  await office.read();
  await expect(thread.messages).toContainText(/Read by dispatch at 7:4\d AM/);
});

test('one bubble goes from sending to not sent to sent', async ({ phone, world }) => {
  const thread = await openThread(phone, world.phones.ana);
  const stopRefusing = await interceptSends(phone, refuse);
  await thread.send('Is the bus late?');
  await expect(thread.messages).toContainText('Not sent');
  await expect(thread.notices).toHaveCount(2);

  await stopRefusing();
  await phone.button('Retry').click();
  await expect(thread.messages).toContainText('Sent, not read yet');
  await expect(thread.notices).toHaveCount(1);
  expect(await officeOf(world).bodies()).toEqual(['Is the bus late?']);
});

test('a message that was not sent can be edited, or deleted after a question', async ({
  phone,
  world,
}) => {
  const thread = await openThread(phone, world.phones.ana);
  const stopRefusing = await interceptSends(phone, refuse);
  await thread.send('First try');
  await thread.send('Second try');
  await expect(thread.message('Not sent')).toHaveCount(2);
  await stopRefusing();

  const remove = thread.message('First try').getByRole('button', { name: 'Delete' });
  await remove.click();
  await phone.button('Cancel').click();
  await remove.click();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await thread.expectBodies(['Second try']);

  await phone.button('Edit').click();
  await expect(thread.box).toHaveValue('Second try');
  await thread.send('Second try, reworded');
  await thread.expectBodies(['Second try, reworded']);
  await expect.poll(officeOf(world).bodies).toEqual(['Second try, reworded']);
});

test('a message that waited over 15 minutes asks first, and holds up no ride decision', async ({
  phone,
  world,
  passTime,
}) => {
  const office = officeOf(world);
  const thread = await openThread(phone, world.phones.ana);
  await phone.goOffline();
  await thread.send("We're running late");
  await passTime(16 * MINUTE);
  await phone.goOnline();
  await expect(thread.messages).toContainText('Do you still want to send it?');

  await phone.back();
  await phone.openChip('Calendar');
  await phone.button('Confirm').click();
  await expect(phone.page.getByRole('group').getByText('Confirmed')).toBeVisible();
  expect(await office.bodies()).toEqual([]);

  await phone.back();
  await thread.open();
  await phone.button('Send now').click();
  await expect.poll(office.bodies).toEqual(["We're running late"]);
});

test('the thread, unsent messages and the draft survive a restart with no connection', async ({
  phone,
  world,
}) => {
  const office = officeOf(world);
  await office.reply('Good morning');
  const thread = await openThread(phone, world.phones.ana);
  await expectStored(phone, 'Good morning');
  await phone.goOffline();
  await thread.send('One');
  await thread.send('Two');
  await thread.box.fill('Half a thou');
  await expectStored(phone, 'Half a thou');

  await thread.relaunch();
  await expect(thread.box).toHaveValue('Half a thou');
  await thread.expectBodies(['Good morning', 'One', 'Two']);
  await expect(thread.message('Waiting for signal')).toHaveCount(2);

  await phone.goOnline();
  await expect(thread.message('Sent, not read yet')).toHaveCount(2);
  expect(await office.bodies()).toEqual(['One', 'Two']);
});

test('a lost reply neither fails nor doubles a message', async ({ phone, world }) => {
  const thread = await openThread(phone, world.phones.ana);
  await interceptSends(phone, (route) => route.fetch().then(() => route.abort()));
  await thread.send('One');
  await thread.send('Two');

  await expect(thread.message('Sent, not read yet')).toHaveCount(2);
  await thread.expectBodies(['One', 'Two']);
  expect(await officeOf(world).bodies()).toEqual(['One', 'Two']);
});

test("a café's portal that answers 200 does not count as sent", async ({ phone, world }) => {
  const thread = await openThread(phone, world.phones.ana);
  let tries = 0;
  const leavePortal = await interceptSends(phone, (route) => {
    tries += 1;
    return route.fulfill({ contentType: 'text/html', body: '<h1>Accept our terms</h1>' });
  });
  await thread.send('Is the bus late?');
  await expect.poll(() => tries).toBeGreaterThan(1);
  await expect(thread.messages).toContainText(/Waiting for signal|Sending…/);

  await leavePortal();
  await expect(thread.messages).toContainText('Sent, not read yet');
  expect(await officeOf(world).bodies()).toEqual(['Is the bus late?']);
});

test('a message goes when the phone thinks it is offline but the server answers', async ({
  phone,
  world,
}) => {
  const thread = await openThread(phone, world.phones.ana);
  await phone.page.evaluate(() => {
    Object.defineProperty(navigator, 'onLine', { value: false });
    window.dispatchEvent(new Event('offline'));
    navigator.connection.dispatchEvent(new Event('change'));
  });
  await thread.send('Is the bus late?');
  await expect(thread.messages).toContainText('Sent, not read yet');
});

test('a message unread for 10 minutes during a ride says so and offers Call', async ({
  phone,
  world,
  passTime,
}) => {
  const overdue = phone.text('Dispatch has not read your message after 10 minutes.');
  const thread = await openThread(phone, world.phones.ana);
  await thread.send('Where is the bus?');
  await expect(thread.messages).toContainText('Sent, not read yet');
  await passTime(11 * MINUTE);
  await thread.relaunch();
  await expect(thread.messages).toBeVisible();
  await expect(overdue).toBeHidden();

  await world.event('route_started');
  await expect(overdue).toBeVisible();
  await expect(phone.button('Call dispatch')).toHaveCount(2);

  await officeOf(world).read();
  await expect(overdue).toBeHidden();
  await thread.send('Hello?');
  await expect(thread.message('Hello?')).toContainText('Sent, not read yet');
  await expect(overdue).toBeHidden();
  await passTime(10 * MINUTE);
  await expect(overdue).toBeVisible();
});
