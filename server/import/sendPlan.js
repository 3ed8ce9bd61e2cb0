import { callsFor } from './calls.js';
import { CommandError } from '../cli/CommandError.js';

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
    if (error instanceof CommandError) {
      error.message += '\nThe import stopped partway. Run the same command again to finish it.';
    }
    throw error;
  }
};
