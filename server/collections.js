export const indexBy = (items, key) => new Map(items.map((item) => [item[key], item]));

/** `Map.groupBy`, which Node 20 lacks. */
export const groupBy = (items, keyOf) => {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
};

/** The groups alone, in the order of their first items. */
export const groupsOf = (items, keyOf) => [...groupBy(items, keyOf).values()];

/** The distinct values of one field, without the absent ones. */
export const distinct = (items, key) =>
  [...new Set(items.map((item) => item[key]))].filter((value) => value != null);

export const chunk = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size)
  );

export const pick = (object, keys) => Object.fromEntries(keys.map((key) => [key, object[key]]));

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
