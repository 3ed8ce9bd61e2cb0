/** One result a key, such as an atom for each ride. */
export const memoize =
  (create, results = new Map()) =>
  (key) => {
    if (!results.has(key)) results.set(key, create(key));
    return results.get(key);
  };
