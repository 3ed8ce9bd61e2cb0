import { startCommand } from './command.js';
import { NOTICE_VERSION } from '../../rules/notice.js';
import { createProviderClient } from '../../server/cli/providerClient.js';
import { openSocket } from '../support/clients.js';
import { waitFor } from '../support/waitFor.js';

const FAST_CLOCK = new URL('fastClock.js', import.meta.url);

/** Starts the demo on a fast clock, and signs in with only what its terminal says. */
export const visitDemo = async (t, { args = [], at = '2027-03-10T15:00:00Z', env, cwd } = {}) => {
  const clock = { NODE_OPTIONS: `--import=${FAST_CLOCK}`, CLOCK_START: at };
  const demo = startCommand(['demo', ...args], { cwd, env: { PORT: '0', ...clock, ...env } });
  t.after(() => demo.stop());
  const [, url, phone, key] = await demo.printed(
    /Open +(\S+)\s+Sign in with +(\S+)[^]*SCHOOLBUS_KEY=(\S+) /
  );

  const visitor = createProviderClient({ url, key: 'none' });
  await visitor.post('/auth/code', { phone });
  const [, code] = await demo.printed(/Sign-in code for \S+ (\d{6})/);
  const { accessToken } = await visitor.post('/auth/verify', { phone, code });
  const parent = createProviderClient({ url, key: accessToken });
  await parent.post('/me/notice', { version: NOTICE_VERSION, adult: true, language: 'en' });

  const socket = await openSocket(url, accessToken);

  /** The frames of a kind that match, once `count` of them have come. */
  const received = async (kind, matches, count = 1) => {
    const found = () => socket.of(kind).filter(matches);
    await waitFor(() => found().length >= count, `${count} of ${kind} ${matches}`, 90_000);
    return found();
  };
  const alerted = (type, count) => received('alert', (alert) => alert.type === type, count);

  return { demo, parent, received, alerted, env: { SCHOOLBUS_URL: url, SCHOOLBUS_KEY: key } };
};
