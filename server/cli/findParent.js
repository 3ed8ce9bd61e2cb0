import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { CommandError } from './CommandError.js';

/** A number typed with its country code, in E.164; undefined if it is not one. */
export const toPhone = (typed) => {
  const parsed = parsePhoneNumberFromString(typed);
  return parsed?.isPossible() ? parsed.number : undefined;
};

export const listParents = async (client) => (await client.get('/provider/roster')).parents;

/** The parent with this id or phone number, and the path of their routes. */
export const findParent = async (client, typed) => {
  const parents = await listParents(client);
  const phone = toPhone(typed);
  const parent = parents.find(({ id }) => id === typed) ?? parents.find((p) => p.phone === phone);
  if (!parent) {
    throw new CommandError(
      `No parent has the id or phone number "${typed}". Numbers start with + and the country code.`
    );
  }
  return { ...parent, path: `/provider/parents/${encodeURIComponent(parent.id)}` };
};
