/** `count(2, 'child', 'children')` is "2 children". */
export const count = (amount, one, many = `${one}s`) =>
  `${amount.toLocaleString('en-US')} ${amount === 1 ? one : many}`;
