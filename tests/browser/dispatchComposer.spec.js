import { enlargeText } from './support/accessibility.js';
import { BOTH_ENABLED, officeOf, openThread, threadOn } from './support/dispatch.js';
import { expect, test } from './support/fixtures.js';
import { HOUR, MINUTE } from '../../rules/durations.js';

test.use({ worldOptions: { minutesAway: 30, settings: BOTH_ENABLED } });

const CANNOT_HELP = 'This app cannot send help.';

test('text arrives as typed, and markup and links stay text', async ({ phone, world }) => {
  const office = officeOf(world);
  const typed = 'José 👩🏽‍🦽 <b>bold</b>\n\n[tap](https://example.com) {{time}} $t(common.back)';
  const thread = await openThread(phone, world.phones.ana);
  await thread.send(typed);
  await expect.poll(office.bodies).toEqual([typed]);
  await office.reply(typed);

  await expect(thread.messages).toHaveCount(2);
  expect(await phone.page.getByTestId('message-body').allInnerTexts()).toEqual([typed, typed]);
  await expect(thread.messages.locator('a, b, [role=link]')).toHaveCount(0);
});

test('blank text cannot be sent, and overlong text is flagged, never cut', async ({
  phone,
  world,
}) => {
  const thread = await openThread(phone, world.phones.ana);
  await thread.box.fill(' \n ');
  await expect(thread.sendButton).toBeDisabled();

  await thread.box.fill('a'.repeat(899));
  await expect(phone.text(/characters? left/)).toBeHidden();
  await thread.box.fill('a'.repeat(950));
  await expect(phone.text('50 characters left')).toBeVisible();

  await thread.box.fill('🚌'.repeat(1012));
  await expect(phone.page.getByRole('main').getByText('Too long by 12 characters')).toBeVisible();
  await expect(thread.box).toHaveValue('🚌'.repeat(1012));
  await expect(thread.sendButton).toBeDisabled();

  await thread.send('🚌'.repeat(1000));
  await expect.poll(officeOf(world).bodies).toEqual(['🚌'.repeat(1000)]);
});

test('a quick phrase fills the box and sends nothing', async ({ phone, world }) => {
  const thread = await openThread(phone, world.phones.ana);
  await phone.button("The bus hasn't come").click();
  await expect(thread.box).toHaveValue("The bus hasn't come");
  await expect(thread.box).toBeFocused();
  await expect(thread.messages).toHaveCount(0);
  await expect(phone.button("We're running late to the stop")).toBeHidden();
});

test('a ride goes with the message that was written about it, and no other', async ({
  phone,
  world,
}) => {
  const chip = 'Maya · Morning ride · Today';
  const thread = threadOn(phone);
  const contactAboutRide = async () => {
    await phone.openChip('Calendar');
    await phone.button('Maya').click();
    await phone.button('Contact dispatch.').click();
    await expect(phone.text(chip)).toBeVisible();
  };
  await phone.signIn(world.phones.ana);

  await contactAboutRide();
  await phone.button('Remove this ride from the message').click();
  await expect(phone.text(chip)).toBeHidden();
  await phone.open();

  await contactAboutRide();
  await phone.back();
  await phone.back();
  await thread.open();
  await thread.send('A general question');
  await phone.back();

  await contactAboutRide();
  await expect(phone.text('A message does not change this ride.')).toBeVisible();
  await thread.send('She is staying home');
  await expect(thread.message('She is staying home')).toContainText(chip);
  await expect.poll(officeOf(world).received).toMatchObject([
    { body: 'A general question', childId: null },
    { body: 'She is staying home', childId: 'maya', tripId: 'trip-1' },
  ]);
});

test('outside office hours the composer says when dispatch opens', async ({
  phone,
  world,
  passTime,
}) => {
  const officeHours = [{ days: ['mon', 'wed'], from: '08:00', to: '09:00' }];
  await officeOf(world).set({ officeHours });
  await openThread(phone, world.phones.ana);
  await expect(phone.text('Dispatch is closed. It opens today at 8:00 AM.')).toBeVisible();

  await passTime(HOUR + MINUTE);
  await expect(phone.text('Dispatch is closed.')).toBeHidden();
  await passTime(HOUR);
  await expect(phone.text('It opens Mon, Mar 15 at 8:00 AM.')).toBeVisible();
});

test('the urgent card rises offline and in either language, and never dials', async ({
  phone,
  world,
}) => {
  const thread = await openThread(phone, world.phones.ana);
  await phone.goOffline();
  for (const [typed, isUrgent] of [
    ["she can't breathe", true],
    ['update my emergency contact', false],
    ['No encuentro a mi hija', true],
    ['missing lunchbox', false],
  ]) {
    await thread.box.fill('');
    await thread.box.pressSequentially(typed);
    await expect(thread.box).toHaveValue(typed);
    await expect(thread.notices).toContainText(isUrgent ? CANNOT_HELP : 'Not an emergency service');
  }
  expect(await phone.dialed()).toEqual([]);
});

test('the urgent card does not block sending, and stays until dispatch replies', async ({
  phone,
  world,
}) => {
  const office = officeOf(world);
  const thread = await openThread(phone, world.phones.ana);
  await thread.send('My son never got off the bus');
  await expect.poll(office.received).toMatchObject([{ urgent: true }]);
  await expect(thread.notices).toContainText(CANNOT_HELP);

  await office.set({ callingEnabled: false });
  await expect(phone.button('Emergency: call 911')).toBeHidden();
  await expect(thread.notices).toContainText('call 911');

  await office.reply('He is here with the driver');
  await expect(thread.notices).not.toContainText(CANNOT_HELP);
});

test('with no emergency number known, the card guesses none', async ({ phone, world }) => {
  await officeOf(world).set({ emergencyNumber: null });
  const thread = await openThread(phone, world.phones.ana);
  await thread.box.fill('the bus crashed');
  await expect(thread.notices).toContainText(`${CANNOT_HELP} If a child is in danger`);
  await expect(thread.notices).toContainText('your local emergency number');
  await expect(thread.notices.getByRole('button')).toHaveCount(0);
});

test('the box, Send and the urgent card fit in what a keyboard leaves of a small phone', async ({
  phone,
  world,
}) => {
  const thread = await openThread(phone, world.phones.ana);
  await phone.page.setViewportSize({ width: 375, height: 387 });
  await thread.box.fill("she can't breathe");
  for (const part of [thread.box, thread.sendButton, phone.button('Emergency: call 911')]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
});

for (const callingEnabled of [true, false]) {
  test(`the urgent card's number shows at 200% text, with calling ${callingEnabled ? 'on' : 'off'}`, async ({
    phone,
    world,
  }) => {
    await officeOf(world).set({ callingEnabled });
    const thread = await openThread(phone, world.phones.ana);
    await thread.box.fill('My son never got off the bus and nobody knows where he is');
    await expect(thread.notices).toContainText(CANNOT_HELP);

    await enlargeText(phone.page);

    await expect(thread.notices.getByText('Emergency: call 911')).toBeInViewport({ ratio: 1 });
  });
}
