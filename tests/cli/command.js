import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { COMMAND } from '../support/programs.js';
import { waitFor } from '../support/waitFor.js';

/** Starts the real `schoolbus`, with nothing from this process's environment but PATH. */
export const startCommand = (args, { env, cwd } = {}) => {
  const child = spawn(process.execPath, [COMMAND, ...args], {
    cwd,
    env: { PATH: process.env.PATH, ...env },
  });
  const output = { stdout: '', stderr: '' };
  let ended = false;

  for (const stream of ['stdout', 'stderr']) {
    child[stream].setEncoding('utf8').on('data', (text) => (output[stream] += text));
  }
  // A command that fails at once closes its input before anything is typed.
  child.stdin.on('error', () => {});
  const finished = once(child, 'close').then(([code]) => {
    ended = true;
    return { code, ...output };
  });

  return {
    finished,
    output,
    type: (line) => child.stdin.write(`${line}\n`),

    endInput: () => {
      child.stdin.end();
      return finished;
    },

    stop: (signal = 'SIGTERM') => {
      child.kill(signal);
      return finished;
    },

    /** The match, once standard output has one. */
    printed: async (pattern) => {
      const look = () => output.stdout.match(pattern);
      await waitFor(() => look() || ended, pattern, 60_000).catch(() => {});
      if (!look()) throw new Error(`Never printed ${pattern}:\n${output.stdout}${output.stderr}`);
      return look();
    },
  };
};

/** Runs a command to its end, typing `lines` into it: `{code, stdout, stderr}`. */
export const runCommand = (args, { lines = [], ...options } = {}) => {
  const command = startCommand(args, options);
  lines.forEach(command.type);
  return command.endInput();
};
