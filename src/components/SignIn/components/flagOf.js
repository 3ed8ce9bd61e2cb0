const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.codePointAt(0);

/** `US` as its flag emoji. */
export const flagOf = (country) =>
  String.fromCodePoint(
    ...[...country].map((letter) => letter.codePointAt(0) + REGIONAL_INDICATOR_OFFSET)
  );
