import { styleText } from 'node:util';

/** Colours text on a terminal that shows colour, and leaves it plain anywhere else. */
export const paint = (style, text) =>
  process.stdout.hasColors?.() ? styleText(style, text) : text;
