import { callsFor } from './calls.js';
import { CommandError } from '../cli/CommandError.js';
import { plainText } from '../cli/plainText.js';

const explain = ({ code, message }, { lists, sheet }) => {
  const refused =
    code === 'phone_in_use' && lists.parents.find(({ item }) => message.includes(`"${item.id}"`));
  if (!refused) {
    return `${message}\nThe import stopped partway. Run the same command again to finish it.`;
  }
  const { row, field, name } = sheet.guardians.get(refused.item.phone);
  const cause = `riders.csv, row ${row.number}, column "${field}": ${name}'s phone is registered with another provider, and a number can serve only one.`;
  return `${plainText(cause)}\nNo child or trip was changed.`;
};

/** Saves a plan. Whatever part of it is saved, the next run plans the rest. */
export const sendPlan = async (plan, { api, progress }) => {
  const calls = callsFor(plan);
  const advance = progress('Saving', calls.length);
  try {
    for (const parentId of plan.handedOver) await api.endSessions(parentId);
    for (const call of calls) {
      await api.save({ ...call(), changeId: plan.changeId, changeDone: call === calls.at(-1) });
      advance();
    }
  } catch (error) {
    throw error instanceof CommandError ? new CommandError(explain(error, plan)) : error;
  }
};
