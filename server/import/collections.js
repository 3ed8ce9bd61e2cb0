/** The map's value for a key, made on first use. */
export const entryOf = (map, key, create) => {
  if (!map.has(key)) map.set(key, create());
  return map.get(key);
};

export const indexBy = (items, keyOf) => new Map(items.map((item) => [keyOf(item), item]));

export const byId = (items) => indexBy(items, ({ id }) => id);

export const groupBy = (items, keyOf) => {
  const groups = new Map();
  for (const item of items) entryOf(groups, keyOf(item), () => []).push(item);
  return groups;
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
