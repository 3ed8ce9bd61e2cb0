/** One result a key, kept for good: such as a formatter for each time zone. */
export const memoize =
  (create, results = new Map()) =>
  (key) => {
    if (!results.has(key)) results.set(key, create(key));
    return results.get(key);
  };
