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

/** The distinct values of one field, without the absent ones. */
export const distinct = (items, key) =>
  [...new Set(items.map((item) => item[key]))].filter((value) => value != null);

export const chunk = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size)
  );

export const pick = (object, keys) => Object.fromEntries(keys.map((key) => [key, object[key]]));
