import { MINUTE } from './durations.js';

export const cutoffTime = (scheduledAt, cutoffMinutes) => scheduledAt - cutoffMinutes * MINUTE;

/** Whether a parent may still confirm, skip or undo. `cutoffAt` is an instant in any form. */
export const isDecisionOpen = ({ state, cutoffAt }, now) =>
  state === 'scheduled' && now < new Date(cutoffAt).getTime();
