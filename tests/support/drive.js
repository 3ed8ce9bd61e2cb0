import { SECOND } from '../../rules/durations.js';

const STEP = { metres: 250, ms: 30 * SECOND };

/** Drives trip-1's bus at its timetable's pace, a fix every 30 s, running the timed work between. */
export const drive = async ({ world, pass }, from, to, extra) => {
  for (let metres = from; metres <= to; metres += STEP.metres) {
    await pass(STEP.ms);
    await world.fix(metres, extra);
    await pass(0);
  }
};
