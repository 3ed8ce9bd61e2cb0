import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { CommandError } from '../CommandError.js';
import { playSteps } from '../feed/playSteps.js';
import { readRecordedRun } from '../feed/readRecordedRun.js';
import { readScript } from '../feed/readScript.js';
import { withRider } from '../feed/rider.js';
import { scriptFromRun } from '../feed/scriptFromRun.js';
import { setUpTrip } from '../feed/setUpTrip.js';
import { plainText } from '../plainText.js';
import { clientFromEnv } from '../providerClient.js';

const loadScript = async (file, options, client) => {
  if (!/\.jsonl$/i.test(file)) {
    const misplaced = ['run', 'rider', 'board', 'alight'].find((name) => options[name]);
    if (misplaced) throw new CommandError(`--${misplaced} is only for recorded runs (.jsonl).`);
    return readScript(file);
  }
  const script = scriptFromRun(await readRecordedRun(file, options.run), options);
  return options.rider ? withRider(script, options.rider, client) : script;
};

const waitForEnter = async () => {
  console.log('Press Enter to start.');
  const input = createInterface({ input: process.stdin });
  await Promise.race([once(input, 'line'), once(input, 'close')]);
  process.stdin.destroy();
};

const report = (step, refusal) => {
  if (!step.type && !refusal) return;
  const what = [step.type ?? 'position', step.childId, refusal && `rejected: ${refusal}`];
  console.log(plainText(`${Math.round(step.second)} s: ${what.filter(Boolean).join(' ')}`));
};

export default async (file, options) => {
  const client = clientFromEnv();
  const script = await loadScript(file, options, client);
  if (!options.trip && !script.trip) {
    throw new CommandError(`${file} sets up no trip. Name one with --trip.`);
  }
  const tripId = options.trip ?? (await setUpTrip(client, script));
  console.log(`Trip ${plainText(tripId)} is ready.`);
  if (options.wait) await waitForEnter();

  const { events, positions } = await playSteps(client, tripId, script.steps, {
    speed: options.speed,
    onStep: report,
  });
  const share = ({ accepted, sent }) => `${accepted} of ${sent}`;
  const summary = `${share(positions)} positions and ${share(events)} events were accepted.`;
  // A real tracker's odd fix is refused in the normal course of things.
  const failed = events.accepted < events.sent || (positions.sent > 0 && positions.accepted === 0);
  if (failed) throw new CommandError(`Only ${summary}`);
  console.log(`Done. ${summary}`);
};
