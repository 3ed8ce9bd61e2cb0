/** The first item with the lowest cost, or undefined if there are no items. */
export const leastBy = (items, costOf) =>
  items.reduce((best, item) => (costOf(item) < costOf(best) ? item : best), items[0]);
