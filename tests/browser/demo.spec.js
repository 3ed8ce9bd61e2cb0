import { expect, test } from 'playwright/test';

import { createPhone } from './support/phone.js';
import { startCommand } from '../cli/command.js';

test('a newcomer signs in with what the demo prints, and is told of the pickup', async ({
  browser,
}) => {
  const demo = startCommand(['demo'], { env: { PORT: '0' } });
  try {
    const [, url, number] = await demo.printed(/Open +(\S+)\s+Sign in with +(\S+)/);
    const phone = await createPhone(browser, { url, clock: Date }, {});
    const { page, t } = phone;

    await phone.open();
    await page.getByRole('textbox', { name: t('signIn.phoneLabel') }).fill(number);
    await phone.button(t('signIn.sendCode')).click();
    const [, code] = await demo.printed(/Sign-in code for \S+ (\d{6})/);
    await page.getByRole('textbox', { name: t('signIn.codeLabel') }).fill(code);
    await phone.acceptNotice();

    const cards = page.getByTestId(/^card-/);
    await expect(cards).toHaveCount(2);
    await expect(cards.first()).toContainText('min to Oak & 3rd');
    await demo.printed(/Leo is scanned on\./);
    await expect(cards.filter({ hasText: 'Boarded bus 12 at Oak & 3rd' })).toHaveCount(2);
    const pickups = async () =>
      (await phone.notifications()).map(({ title }) => title).filter((it) => /picked up/.test(it));
    await expect
      .poll(pickups)
      .toEqual([expect.stringContaining('Maya'), expect.stringContaining('Leo')]);
    expect(phone.problems).toEqual([]);
    await phone.context.close();
  } finally {
    await demo.stop();
  }
});
