import { expectAccessible, expectReadableWhenLarge } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';
import { FULL_SERVICE, leaveMayaOnTheBus, MAYA } from './support/scenes.js';

test.use({ worldOptions: { settings: FULL_SERVICE } });

const inspect = async ({ page }, landmark) => {
  await landmark.waitFor();
  await expectAccessible(page);
  await expectReadableWhenLarge(page);
};

for (const locale of ['en-US', 'es-US']) {
  test.describe(`axe finds nothing, and nothing clips at 200% text and 320 wide, in ${locale}`, () => {
    test.slow();

    test('from sign-in to Home', async ({ newPhone, world }) => {
      const phone = await newPhone({ locale, permission: 'default', answer: 'denied' });
      const { page, t, button, text } = phone;
      await phone.open();
      await button(t('signIn.sendCode')).click();
      await inspect(phone, text(t('signIn.errors.invalid')));

      await button(t('signIn.countryCode', { code: '+1' })).click();
      await page.getByRole('textbox', { name: t('signIn.searchCountries') }).fill('Bosnia');
      await inspect(phone, text('+387'));
      await page.getByRole('button', { name: /^Bosnia/ }).click();

      await button(t('notice.screen.title')).click();
      await inspect(phone, text(t('notice.callLocalNumber')));
      await phone.back();

      await page.getByRole('textbox').fill(world.phones.luis);
      await button(t('signIn.sendCode')).click();
      await inspect(phone, text(t('signIn.codeHeading')));

      await phone.enterCode(world.phones.nora);
      await inspect(phone, page.getByRole('checkbox'));
      await button(t('notice.screen.decline')).click();
      await inspect(phone, page.getByRole('dialog'));
      await button(t('common.cancel')).click();

      await phone.acceptNotice();
      await inspect(phone, button(t('notice.permission.allow')));
      await button(t('notice.permission.allow')).click();
      await inspect(phone, text(t('home.noChildren')));
    });

    test('on Home and in the inbox', async ({ newPhone, world, passTime }) => {
      const phone = await newPhone({ locale, timezoneId: 'Europe/London' });
      const { page, t, text } = phone;
      await world.signIn('ana');
      await world.event('route_started');
      await world.event('delayed', { delayMinutes: 75 });
      await world.fix(0);
      await phone.signIn(world.phones.ana);
      await inspect(phone, text(t('map.estimateMark')).first());

      await leaveMayaOnTheBus({ world, passTime });
      await inspect(phone, page.getByTestId('pinned-alarm'));

      await phone.openChip(t('home.alerts'));
      await phone.goOffline();
      await inspect(phone, text(t('common.offline')));
    });
  });
}

test('a walk through every screen contacts no host but the server, and asks for no location', async ({
  phone,
  server,
  world,
}) => {
  const hosts = new Set();
  phone.context.on('request', (request) => hosts.add(new URL(request.url()).host));
  await phone.context.addInitScript(() =>
    Object.defineProperty(navigator, 'geolocation', {
      get: () => {
        throw new Error("The app reached for the phone's location.");
      },
    })
  );
  const visit = async (open, title) => {
    await open();
    await expect(phone.title()).toHaveText(title);
    await phone.back();
  };
  const openCard = () => phone.page.getByTestId('card-Maya').getByRole('button').first().click();

  await phone.open();
  await phone.button('Country code +1').click();
  await phone.page.getByRole('button', { name: /Argentina/ }).click();
  await visit(() => phone.button('Safety notice').click(), 'Safety notice');
  await phone.signIn(world.phones.ana);
  await visit(openCard, 'Trip details');

  await world.event('route_started');
  await world.fix(0);
  await world.event('boarded', MAYA);
  await phone.text('On the bus since').first().waitFor();
  await openCard();
  await expect(phone.page.getByTestId('bus-marker')).toBeVisible();
  await phone.back();

  for (const name of ['Calendar', 'Alerts', 'Dispatch'])
    await visit(() => phone.openChip(name), name);
  await visit(() => phone.button('Settings').click(), 'Settings');

  expect([...hosts]).toEqual([new URL(server.url).host]);
});
