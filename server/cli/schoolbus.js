#!/usr/bin/env node
import { CommandError } from './CommandError.js';
import { plainLines } from './plainText.js';
import { program } from './program.js';

// A reader such as `head` may close the pipe before everything is printed.
process.stdout.on('error', (error) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

const isBug = (error) =>
  !(error instanceof CommandError) &&
  !error.code &&
  (error instanceof TypeError || error instanceof ReferenceError);

try {
  await program.parseAsync();
} catch (error) {
  // A failed connection to several addresses has a code but no message.
  const message = isBug(error) ? error.stack : error.message || error.code;
  process.stderr.write(`${plainLines(message).join('\n')}\n`, () => process.exit(1));
}
