import { SCHOOL_DAY } from './fixtures.js';

/** Signs in and opens Maya's calendar on today, in the phone's language. */
export const openCalendar = async (phone, phoneNumber) => {
  const { page, t } = phone;
  const ride = page.getByRole('group', { name: t('common.ride.pickup') });
  const button = (key) => ride.getByRole('button', { name: t(`calendar.${key}`), exact: true });
  const sheet = page.getByRole('dialog');
  const reason = sheet.getByRole('textbox');
  const submit = sheet.getByRole('button', { name: t('calendar.sheet.submit') });
  const open = async () => {
    await phone.openChip(t('calendar.title'));
    await phone.button('Maya').click();
  };

  await phone.signIn(phoneNumber);
  await open();
  return {
    ride,
    sheet,
    reason,
    submit,
    open,
    confirm: button('confirm'),
    skip: button('skip'),
    undo: button('undo'),
    contact: button('contact'),
    day: (name) => page.getByRole('button', { name: new RegExp(`${name}(\\.|$)`) }),
    skipBecause: async (words) => {
      await button('skip').click();
      await reason.fill(words);
      await submit.click();
      await sheet.waitFor({ state: 'detached' });
    },
  };
};

/** What the provider's table holds for today. */
export const decisionsOf =
  ({ provider }) =>
  async () =>
    (await provider.get(`/provider/decisions?date=${SCHOOL_DAY}`)).body;
