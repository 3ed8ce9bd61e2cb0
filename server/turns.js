// Node accepts one new connection in each turn of its event loop. While turns are long, phones and
// providers that are connecting wait for seconds, so heavy work is spread over many short ones.
import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';

const IDLE_TURN_MS = 0.05;
const LONGEST_WAIT_MS = 25;
// Enough for a few new connections to be accepted and read, however long the turns.
const LEAST_TURNS = 4;
const MS_PER_EXTRA_PLACE = 2;

/** Waits for the next turn, and says how long other work took meanwhile. */
export const timeNextTurn = async () => {
  const startedAt = performance.now();
  await nextTurn();
  return performance.now() - startedAt;
};

let urgentJobs = 0;

/** For what a parent is waiting on. On PostgreSQL it needs a turn for each of its statements. */
export const urgently = async (work) => {
  urgentJobs += 1;
  try {
    return await work();
  } finally {
    urgentJobs -= 1;
  }
};

/**
 * For between the parts of a long job: waits until urgent work, and any that piled up, is done. It
 * waits only a moment, so the job always goes on.
 */
export const giveWay = async () => {
  const deadline = performance.now() + LONGEST_WAIT_MS;
  // The first turn may not have looked for new work yet.
  await nextTurn();
  for (let turns = 0; turns < LEAST_TURNS || performance.now() < deadline; turns += 1) {
    if (urgentJobs > 0) await pause(1);
    else if ((await timeNextTurn()) <= IDLE_TURN_MS && urgentJobs === 0) return;
  }
};

const line = [];
let isAdmitting = false;

const admitLine = async () => {
  isAdmitting = true;
  while (line.length > 0) {
    // More go after a long turn, so that other work cannot starve the line.
    const places = 1 + (await timeNextTurn()) / MS_PER_EXTRA_PLACE;
    for (const admit of line.splice(0, places)) admit();
  }
  isAdmitting = false;
};

/** Lets those who wait through about one a turn. */
export const waitInLine = () =>
  new Promise((resolve) => {
    line.push(resolve);
    if (!isAdmitting) admitLine();
  });
