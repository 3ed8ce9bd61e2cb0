export const LABEL_FONT_SIZES = { place: 15, water: 12, park: 12, school: 12, street: 11 };

// No font can be measured when the tiles are made, so this is a generous average.
const LETTER_WIDTH = 0.58;

/** A label's width in points. */
export const labelWidth = ({ text, kind }) => text.length * LABEL_FONT_SIZES[kind] * LETTER_WIDTH;
