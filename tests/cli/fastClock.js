// Loaded into a command with --import: its clock starts at CLOCK_START and runs ten times as fast.
import { syncBuiltinESMExports } from 'node:module';
import timers from 'node:timers/promises';

const RATE = 10;
const start = Date.parse(process.env.CLOCK_START);
const sleep = timers.setTimeout;

Date.now = () => Math.round(start + performance.now() * RATE);
timers.setTimeout = (ms, ...rest) => sleep(ms / RATE, ...rest);
syncBuiltinESMExports();
