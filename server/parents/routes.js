import { changeAccount, listChildren } from './account.js';
import { exportAccount } from './exportAccount.js';
import { acceptNotice, listAcceptances } from './notice.js';
import { parentSchema, parentView } from './parentRows.js';
import { APPROACH_MINUTES } from '../../rules/limits.js';
import { alertSchema } from '../alerts/alertView.js';
import { messageSchema } from '../dispatch/thread.js';
import {
  anyObject,
  boolean,
  count,
  instant,
  integer,
  language,
  list,
  object,
  onlyThese,
  string,
} from '../http/schemas.js';

const acceptance = { version: count, language, acceptedAt: instant };

export const parentRoutes = [
  {
    route: 'GET /me',
    access: 'parentBeforeNotice',
    summary: 'The signed-in parent',
    reply: parentSchema,
    handle: (context, { caller }) => parentView(caller),
  },
  {
    route: 'PATCH /me',
    access: 'parentBeforeNotice',
    summary: "Change the parent's own choices",
    body: onlyThese({
      language,
      approachMinutes: integer(APPROACH_MINUTES.min, APPROACH_MINUTES.max),
      textAlerts: boolean,
    }),
    reply: parentSchema,
    handle: (context, { caller, body }) => changeAccount(context, caller, body),
  },
  {
    route: 'POST /me/notice',
    access: 'parentBeforeNotice',
    summary: 'Accept the notice, as an adult parent or guardian',
    body: object({ version: count, adult: { ...boolean, const: true }, language }),
    reply: parentSchema,
    handle: (context, { caller, body }) => acceptNotice(context, caller, body),
  },
  {
    route: 'GET /me/children',
    access: 'parent',
    summary: "The parent's linked children",
    reply: list(object({ id: string, firstName: string, schoolName: string })),
    handle: (context, { caller }) => listChildren(context, caller),
  },
  {
    route: 'GET /me/export',
    access: 'parent',
    summary: "All of the parent's own data",
    reply: object({
      parent: parentSchema,
      notices: list(object(acceptance)),
      decisions: list(anyObject),
      messages: list(messageSchema),
      alerts: list(alertSchema),
    }),
    handle: (context, { caller }) => exportAccount(context, caller),
  },
  {
    route: 'GET /provider/notices',
    access: 'provider',
    summary: 'Who accepted which version of the notice',
    reply: list(object({ parentId: string, ...acceptance })),
    handle: (context, { caller }) => listAcceptances(context, 'providerId', caller.id),
  },
];
