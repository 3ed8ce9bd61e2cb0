import { expect, test } from './support/fixtures.js';
import { MINUTE } from '../../rules/durations.js';

const phoneField = ({ page }) => page.getByRole('textbox', { name: 'Phone number' });
const codeField = ({ page }) => page.getByRole('textbox', { name: 'Six-digit code' });

const askForCode = async (phone, number) => {
  await phone.open();
  await phoneField(phone).fill(number);
  await phone.button('Send code').click();
};

/** The number that the app sends for what is in the field. */
const sentNumber = async (phone) => {
  const request = phone.page.waitForRequest('**/auth/code');
  await phone.button('Send code').click();
  return (await request).postDataJSON().phone;
};

const wrongCodeFor = (server, number) =>
  server.sms.codeFor(number) === '000000' ? '111111' : '000000';

test('acceptance check 1: unregistered number', async ({ phone, server, world }) => {
  const stranger = '+12025550199';
  expect(Object.values(world.phones)).not.toContain(stranger);
  await askForCode(phone, stranger);

  await expect(
    phone.text(
      "This number isn't registered by a transport provider. Contact your school or bus company."
    )
  ).toBeVisible();
  await expect(codeField(phone)).toBeHidden();
  expect(server.sms.sent).toEqual([]);
});

test('acceptance check 2: registered sign-in', async ({ phone, world }) => {
  await phone.enterCode(world.phones.ana);

  await expect(phone.text('This app is not an emergency service.')).toBeVisible();
  await expect(phone.text('Arrival times are estimates')).toBeVisible();
  await phone.acceptNotice();

  await expect(phone.page.getByTestId(/^card-/)).toContainText(['Leo', 'Maya']);
  await expect(phone.page.getByTestId(/^card-/)).toHaveCount(2);
  await expect(phone.page.getByText(/Jos[eé]/)).toHaveCount(0);
});

test('a parent who has accepted the notice goes from the code straight to Home', async ({
  phone,
  world,
}) => {
  await world.signIn('ana');
  await phone.enterCode(world.phones.ana);
  await expect(phone.page.getByTestId('card-Maya')).toBeVisible();
});

test('a pasted international number keeps every digit, whatever country is chosen', async ({
  newPhone,
}) => {
  for (const locale of ['en-US', 'en-GB']) {
    const phone = await newPhone({ locale });
    await phone.open();
    await phoneField(phone).focus();
    await phone.page.keyboard.insertText('+1 (202) 555-0143');
    expect(await sentNumber(phone)).toBe('+12025550143');
  }
});

test('a national number typed with the UK chosen loses its leading zero', async ({ phone }) => {
  await phone.open();
  await phone.button('Country code +1').click();
  await phone.page.getByRole('textbox', { name: 'Search countries' }).fill('United Kingdom');
  await phone.page.getByRole('button', { name: /United Kingdom/ }).click();
  await phoneField(phone).pressSequentially('07700 900123');
  expect(await sentNumber(phone)).toBe('+447700900123');
});

test("the country starts as the phone's region, and Backspace gets past the mask", async ({
  phone,
  newPhone,
}) => {
  const mexican = await newPhone({ locale: 'es-MX' });
  await mexican.open();
  await expect(mexican.button('Prefijo del país +52')).toBeVisible();

  await phone.open();
  await phoneField(phone).pressSequentially('2025');
  await expect(phoneField(phone)).toHaveValue('(202) 5');
  for (let presses = 0; presses < 6; presses++) await phoneField(phone).press('Backspace');
  await expect(phoneField(phone)).toHaveValue('');
});

test('the country picker opens offline, and no request leaves', async ({ phone }) => {
  await phone.open();
  await phone.goOffline();
  const requests = [];
  phone.page.on('request', (request) => requests.push(request.url()));

  await phone.button('Country code +1').click();

  await expect(phone.page.getByRole('button', { name: /Argentina/ })).toBeVisible();
  expect(requests.filter((url) => !url.includes('/assets/'))).toEqual([]);
});

test('a short number and a lost connection are explained, and the number stays', async ({
  phone,
  world,
}) => {
  await askForCode(phone, '20255');
  await expect(phone.text('Enter a full phone number')).toBeVisible();

  await phone.goOffline();
  await phoneField(phone).fill(world.phones.ana);
  await phone.button('Send code').click();
  await expect(phone.text("The server can't be reached.")).toBeVisible();

  await phone.goOnline();
  await phone.button('Send code').click();
  await expect(codeField(phone)).toBeVisible();
});

test('a code still works after the app was closed to read it', async ({ phone, server, world }) => {
  await askForCode(phone, world.phones.ana);
  await codeField(phone).waitFor();

  await phone.open();
  await phone.button('Send code').click();
  await codeField(phone).fill(server.sms.codeFor(world.phones.ana));

  await expect(phone.title()).toHaveText('Before you start');
  expect(server.sms.sent).toHaveLength(1);
});

test('a code can be sent again after 60 seconds', async ({ phone, server, world, passTime }) => {
  await askForCode(phone, world.phones.ana);
  await expect(phone.page.getByRole('button', { name: /^Resend code in/ })).toBeDisabled();

  await passTime(MINUTE);
  await phone.button('Resend code').click();

  await expect(phone.text('A new code is on its way.')).toBeVisible();
  expect(server.sms.sent).toHaveLength(2);
  await codeField(phone).fill(server.sms.codeFor(world.phones.ana));
  await expect(phone.title()).toHaveText('Before you start');
});

test('five wrong codes lock code entry for ten minutes', async ({
  phone,
  server,
  world,
  passTime,
}) => {
  await askForCode(phone, world.phones.ana);
  await codeField(phone).waitFor();
  const wrong = wrongCodeFor(server, world.phones.ana);
  for (let tries = 0; tries < 4; tries++) {
    await codeField(phone).fill(wrong);
    await expect(codeField(phone)).toHaveValue('');
    await expect(phone.text('That code is wrong or has expired.')).toBeVisible();
  }
  await codeField(phone).fill(wrong);
  await expect(phone.text('Code entry is locked for 10 min.')).toBeVisible();
  await expect(codeField(phone)).not.toBeEditable();

  await passTime(10 * MINUTE);
  await phone.button('Resend code').click();
  await expect(phone.text('A new code is on its way.')).toBeVisible();
  await codeField(phone).fill(server.sms.codeFor(world.phones.ana));
  await expect(phone.title()).toHaveText('Before you start');
});
