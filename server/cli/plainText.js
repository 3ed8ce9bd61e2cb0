// Control codes can drive a terminal, and direction marks can make text read as something else.
const UNSAFE = /[\p{Cc}\p{Bidi_Control}]/gu;
const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;

/** People's text as lines that a terminal can only display. */
export const plainLines = (text) =>
  String(text)
    .split(LINE_BREAK)
    .map((line) => line.replaceAll('\t', ' ').replace(UNSAFE, ''));

export const plainText = (text) => plainLines(text).join(' ');
