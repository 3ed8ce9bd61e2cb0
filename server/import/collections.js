/** The map's value for a key, made on first use. */
export const entryOf = (map, key, create) => {
  if (!map.has(key)) map.set(key, create());
  return map.get(key);
};

/** Splits items, in order, into groups that weigh at most `limit`. A heavier item goes alone. */
export const pack = (items, limit, weigh) => {
  const groups = [];
  let weight = Infinity;
  for (const item of items) {
    weight += weigh(item);
    if (weight > limit) {
      groups.push([]);
      weight = weigh(item);
    }
    groups.at(-1).push(item);
  }
  return groups;
};
