import { clearScreenDown, createInterface, moveCursor } from 'node:readline';

const { stdin, stdout } = process;

export const screenWidth = () => stdout.columns || Infinity;

/** A prompt that stays at the bottom, with whatever is half typed, while news prints above it. */
export const openScreen = () => {
  const terminal = Boolean(stdin.isTTY && stdout.isTTY);
  const input = createInterface({ input: stdin, output: terminal ? stdout : undefined, terminal });
  let closed = false;
  let currentPrompt = null;
  input.on('line', () => (currentPrompt = null));
  input.on('close', () => {
    closed = true;
    currentPrompt = null;
  });

  const erasePrompt = () => {
    const { cols, rows } = input.getCursorPos();
    moveCursor(stdout, -cols, -rows);
    clearScreenDown(stdout);
    return rows;
  };

  const drawPrompt = () => {
    input.setPrompt(currentPrompt());
    input.prompt(true);
  };

  return {
    lines: input[Symbol.asyncIterator](),
    onInterrupt: (handler) => input.on('SIGINT', handler),
    close: () => input.close(),
    bell: () => stdout.write('\x07'),

    /** Prompts for a line. `prompt()` gives the words, and is asked again after each print. */
    ask: (prompt) => {
      if (!terminal || closed) return;
      currentPrompt = prompt;
      drawPrompt();
    },

    print: (text) => {
      const rows = currentPrompt ? erasePrompt() : 0;
      // To redraw a line that wraps, readline first moves up by the rows that it had.
      stdout.write(`${text}\n${'\n'.repeat(rows)}`);
      if (currentPrompt) drawPrompt();
    },
  };
};
