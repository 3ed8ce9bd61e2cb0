import { CommandError } from './CommandError.js';
import { toE164 } from '../../rules/phoneNumber.js';

export const listParents = async (client) => (await client.get('/provider/roster')).parents;

/** The parent with this id or phone number, and the path of their routes. */
export const findParent = async (client, typed) => {
  const parents = await listParents(client);
  const phone = toE164(typed);
  const parent =
    parents.find(({ id }) => id === typed) ?? parents.find((each) => each.phone === phone);
  if (!parent) {
    throw new CommandError(
      `No parent has the id or phone number "${typed}". Numbers start with + and the country code.`
    );
  }
  return { ...parent, path: `/provider/parents/${encodeURIComponent(parent.id)}` };
};
