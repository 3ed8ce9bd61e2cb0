const ROLE_WORDS = /^(mom|mum|mother|dad|father|parent|guardian|foster|mama|madre|papa|padre)$/;

/** What two spellings of one name have in common, whatever their letter case or apostrophe. */
export const nameKey = (name) => name.toLowerCase().replaceAll('’', "'");

const wordsOf = (name) =>
  nameKey(name)
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .match(/\p{L}{2,}/gu) ?? [];

/** "Ana" and "Ana Rivera" may be one person, or one household; "Ana" and "Renée" are not. */
export const namesOverlap = (one, other) =>
  nameKey(one) === nameKey(other) || wordsOf(one).some((word) => wordsOf(other).includes(word));

/** False for "Mom" or "Foster parent", which may mean somebody else tomorrow. */
export const namesAPerson = (name) => wordsOf(name).some((word) => !ROLE_WORDS.test(word));
