import { clearScreenDown, createInterface, moveCursor } from 'node:readline';

const { stdin, stdout } = process;

export const screenWidth = () => stdout.columns || Infinity;

/** A prompt that stays at the bottom, with whatever is half typed, while news prints above it. */
export const openTerminal = () => {
  const terminal = Boolean(stdin.isTTY && stdout.isTTY);
  const input = createInterface({ input: stdin, output: terminal ? stdout : undefined, terminal });
  let closed = false;
  let currentPrompt = null;

  const erasePrompt = () => {
    if (!currentPrompt) return;
    const { cols, rows } = input.getCursorPos();
    moveCursor(stdout, -cols, -rows);
    clearScreenDown(stdout);
    // Otherwise readline would move up over a wrapped line a second time when it redraws.
    input.prevRows = 0;
  };

  const drawPrompt = () => {
    if (!currentPrompt) return;
    input.setPrompt(currentPrompt());
    input.prompt(true);
  };

  input.on('line', () => (currentPrompt = null));
  input.on('close', () => {
    erasePrompt();
    closed = true;
    currentPrompt = null;
  });
  // As in a shell, Ctrl-C first throws away what is half typed.
  input.on('SIGINT', () => {
    if (!input.line) return input.close();
    for (const name of ['e', 'u']) input.write(null, { ctrl: true, name });
  });

  return {
    lines: input[Symbol.asyncIterator](),
    close: () => input.close(),
    bell: () => stdout.write('\x07'),

    /** Prompts for a line. `prompt()` gives the words, and is asked again after each print. */
    ask: (prompt) => {
      if (terminal && !closed) currentPrompt = prompt;
      drawPrompt();
    },

    print: (text) => {
      erasePrompt();
      stdout.write(`${text}\n`);
      drawPrompt();
    },
  };
};
