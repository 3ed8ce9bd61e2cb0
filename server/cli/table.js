import { plainText } from './plainText.js';

/** Rows of cells as lines with aligned columns. */
export const table = (rows) => {
  const cells = rows.map((row) => row.map((cell) => plainText(cell ?? '')));
  const widths = cells[0].map((_, column) =>
    cells.reduce((widest, row) => Math.max(widest, row[column].length), 0)
  );
  return cells
    .map((row) =>
      row
        .map((cell, column) => cell.padEnd(widths[column]))
        .join('  ')
        .trimEnd()
    )
    .join('\n');
};
