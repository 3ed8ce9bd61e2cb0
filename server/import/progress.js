const SILENT_UP_TO = 5;

/** `progress(label, total)` gives a function to call after each piece. A long job prints tenths. */
export const progressOn = (out) => (label, total) => {
  let done = 0;
  const tenths = () => Math.floor((done * 10) / total);
  return () => {
    const before = tenths();
    done += 1;
    if (total > SILENT_UP_TO && tenths() > before) out.write(`${label}… ${tenths() * 10}%\n`);
  };
};
