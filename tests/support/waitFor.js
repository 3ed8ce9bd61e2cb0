import { setTimeout as pause } from 'node:timers/promises';

/** Polls until `look` gives something truthy, and gives that. */
export const waitFor = async (look, what = look.toString(), timeoutMs = 20_000) => {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    const found = await look();
    if (found) return found;
    if (performance.now() > deadline) throw new Error(`Gave up waiting for: ${what}`);
    await pause(10);
  }
};
