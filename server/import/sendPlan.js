import { callsFor } from './calls.js';
import { CommandError } from '../cli/CommandError.js';

/**
 * Saves a plan. Whatever part of it is saved, the next run plans the rest. The server refuses with
 * `trip_started` a call that would touch a trip which started after the plan was made.
 */
export const sendPlan = async (plan, { api, progress }) => {
  const planned = callsFor(plan);
  // With nothing left to send, the change that earlier calls began must still be closed.
  const calls = planned.length > 0 ? planned : [() => ({})];
  const advance = progress('Saving', calls.length);
  try {
    for (const parentId of plan.handedOver) await api.endSessions(parentId);
    for (const call of calls) {
      const changeDone = call === calls.at(-1);
      await api.save({ refuseStarted: true, changeId: plan.changeId, changeDone, ...call() });
      advance();
    }
  } catch (error) {
    if (error instanceof CommandError) {
      error.message += '\nThe import stopped partway. Run the same command again to finish it.';
    }
    throw error;
  }
};
