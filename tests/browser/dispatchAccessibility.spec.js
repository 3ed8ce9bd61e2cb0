import { expectAccessible, expectReadableWhenLarge } from './support/accessibility.js';
import { openCalendar } from './support/calendar.js';
import { BOTH_ENABLED, interceptSends, officeOf, openThread, refuse } from './support/dispatch.js';
import { expect, test } from './support/fixtures.js';
import { HOUR, MINUTE } from '../../rules/durations.js';

const expectUsableByAll = async ({ page }) => {
  await expectAccessible(page);
  await expectReadableWhenLarge(page);
};

const officeHours = [{ days: ['mon'], from: '06:00', to: '17:00' }];

for (const locale of ['en-US', 'es-US']) {
  test.describe(locale, () => {
    test.use({
      phoneOptions: { locale },
      worldOptions: { minutesAway: 180, settings: { ...BOTH_ENABLED, officeHours } },
    });

    test('Dispatch passes axe-core and reads whole at 200%', async ({ phone, world, passTime }) => {
      const { t } = phone;
      const office = officeOf(world);
      const thread = await openThread(phone, world.phones.ana);
      await expectUsableByAll(phone);

      await thread.send('Good morning');
      await expect(thread.messages).toContainText(t('dispatch.delivery.sent'));
      await office.reply('Good morning, how can we help?');
      await thread.send('Where is the bus?');
      await expect(thread.message(t('dispatch.delivery.sent'))).toContainText('Where');
      await world.event('route_started');
      await passTime(11 * MINUTE);
      await interceptSends(phone, refuse);
      await thread.send('Hello?');
      await expect(phone.text(t('dispatch.thread.overdue', { minutes: 10 }))).toBeVisible();
      await expectUsableByAll(phone);

      await thread.box.fill(`No respira ${'a '.repeat(500)}`);
      await expect(phone.text(t('notice.cannotSendHelp'))).toBeVisible();
      await expectUsableByAll(phone);

      await thread.box.fill('Anyone?');
      await office.set({ messagingEnabled: false });
      await expect(phone.text(t('dispatch.unsent.offTitle'))).toBeVisible();
      await expectUsableByAll(phone);

      await office.set({ callingEnabled: false });
      await expect(phone.text(t('dispatch.noContact'))).toBeVisible();
      await expectUsableByAll(phone);
    });

    test('Calendar passes axe-core and reads whole at 200%', async ({ phone, world, passTime }) => {
      const { t } = phone;
      const calendar = await openCalendar(phone, world.phones.ana);
      await expectUsableByAll(phone);

      await calendar.skip.click();
      await calendar.reason.fill('Dentist');
      await expectUsableByAll(phone);

      await phone.goOffline();
      await calendar.submit.click();
      await expect(calendar.ride).toContainText(t('calendar.pending.skipped'));
      await expectUsableByAll(phone);

      await passTime(2 * HOUR + MINUTE);
      await phone.goOnline();
      await expect(calendar.ride).toContainText(t('calendar.mark.failed'));
      await expectUsableByAll(phone);

      await calendar.contact.click();
      await expect(phone.text(t('dispatch.ride.pastCutoff'))).toBeVisible();
      await expectUsableByAll(phone);
    });
  });
}
