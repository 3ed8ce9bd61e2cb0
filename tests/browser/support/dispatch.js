import { randomUUID } from 'node:crypto';
import { expect } from 'playwright/test';

export const DISPATCH_PHONE = '+12025550100';

export const BOTH_ENABLED = {
  messagingEnabled: true,
  callingEnabled: true,
  dispatchPhone: DISPATCH_PHONE,
  emergencyNumber: '911',
};

/** The Dispatch screen of one phone, in that phone's language. */
export const threadOn = (phone) => {
  const { page, t } = phone;
  const box = page.getByRole('textbox', { name: t('dispatch.composer.label') });
  const sendButton = phone.button(t('dispatch.composer.send'));
  const messages = page.getByTestId('message');
  const open = async () => {
    await phone.openChip(t('dispatch.title'));
    await box.waitFor();
  };
  return {
    box,
    sendButton,
    messages,
    notices: page.getByTestId('emergency-notice').filter({ visible: true }),
    message: (words) => messages.filter({ hasText: words }),
    open,
    send: async (body) => {
      await box.fill(body);
      await sendButton.click();
      await expect(box).toHaveValue('');
    },
    /** Fails unless the thread holds exactly these texts, oldest first. */
    expectBodies: (bodies) =>
      expect(page.getByTestId('message-body')).toHaveText(bodies.toReversed()),
    relaunch: async () => {
      await phone.open();
      await open();
    },
  };
};

export const openThread = async (phone, phoneNumber) => {
  await phone.signIn(phoneNumber);
  const thread = threadOn(phone);
  await thread.open();
  return thread;
};

/** The provider's end of the conversation with one parent. */
export const officeOf = ({ provider }, parentId = 'ana') => {
  const succeed = async (call) => expect((await call).status).toBeLessThan(300);
  const received = async () => {
    const { body } = await provider.get('/provider/inbox?after=0');
    return body.items.filter(({ kind }) => kind === 'message').map(({ data }) => data);
  };
  return {
    received,
    bodies: async () => (await received()).map(({ body }) => body),
    reply: (body) =>
      succeed(provider.post('/provider/messages', { id: randomUUID(), parentId, body })),
    read: () => succeed(provider.post('/provider/messages/read', { parentId })),
    set: (settings) => succeed(provider.patch('/provider/settings', settings)),
  };
};

/** Puts `handle` between the phone and the server for sent messages. Returns its undo. */
export const interceptSends = async ({ page }, handle) => {
  const intercept = (route) =>
    route.request().method() === 'POST' ? handle(route) : route.fallback();
  await page.route('**/me/messages', intercept);
  return () => page.unroute('**/me/messages', intercept);
};

/** Has the real server refuse a message, by blanking it on the way. */
export const refuse = (route) =>
  route.continue({ postData: { ...route.request().postDataJSON(), body: '' } });

/** Waits until the phone has stored these words, as it has a moment after they are typed. */
export const expectStored = ({ page }, words) =>
  expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain(words);
