import { sendCode, verifyCode } from './codes.js';
import { refreshSession, registerDevice, signOut } from './sessions.js';
import { CODE_LENGTH } from '../../rules/limits.js';
import { formatted, object, phone, string, text, words } from '../http/schemas.js';
import { parentSchema } from '../parents/parentRows.js';

const tokens = object({
  accessToken: string,
  refreshToken: string,
  signOutToken: string,
  parent: parentSchema,
});
const limitedByAddress = { rateLimit: {} };

export const authRoutes = [
  {
    route: 'POST /auth/code',
    access: 'anyone',
    summary: 'Text a sign-in code to a registered number',
    config: limitedByAddress,
    body: object({ phone }),
    handle: (context, { body, ip }) => sendCode(context, body.phone, ip),
  },
  {
    route: 'POST /auth/verify',
    access: 'anyone',
    summary: 'Trade a code for a session',
    config: limitedByAddress,
    body: object({ phone, code: { ...formatted('digits', CODE_LENGTH), minLength: CODE_LENGTH } }),
    reply: tokens,
    handle: (context, { body }) => verifyCode(context, body.phone, body.code),
  },
  {
    route: 'POST /auth/refresh',
    access: 'anyone',
    summary: 'Get a new access token, and restart the idle days',
    body: object({ refreshToken: text(512) }),
    reply: tokens,
    handle: (context, { body }) => refreshSession(context, body.refreshToken),
  },
  {
    route: 'POST /auth/signout',
    access: 'session',
    summary: 'End this session; the bearer may be any of its three tokens',
    handle: (context, { caller }) => signOut(context, caller),
  },
  {
    route: 'POST /me/devices',
    access: 'parent',
    summary: "Keep this device's push token for as long as its session",
    body: object({ token: words(4096) }),
    handle: (context, { caller, body }) => registerDevice(context, caller, body.token),
  },
];
