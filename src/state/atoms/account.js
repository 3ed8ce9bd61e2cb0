import { atom } from 'jotai';

/** The newest rows of a longer list, with no holes. `unreadOlder` counts those not held. */
export const EMPTY_LIST = { rows: [], hasOlder: false, unreadOlder: 0 };

const EMPTY_ACCOUNT = {
  /** The last numbered frame applied; null until a full load has given one. */
  seq: null,
  parent: null,
  provider: null,
  preferences: {},
  children: null,
  rides: {},
  routes: {},
  events: {},
  alerts: EMPTY_LIST,
  messages: EMPTY_LIST,
  /** The highest numbers that have had their notification; null before the first load. */
  announced: null,
  /** Missing drop-offs, by ride, that the parent took off Home. */
  dismissed: {},
};

/** Everything the server has told us, in one value, so that data and number never part. */
export const accountAtom = atom(EMPTY_ACCOUNT);

/** One field of the account. What reads it is left alone when another field changes. */
export const accountField = (name) => atom((get) => get(accountAtom)[name]);

/** How the loads that screens asked for went, by name: `loading`, `loaded`, `failed` or `gone`. */
export const loadsAtom = atom({});

/** Whether a list has `more` rows to fetch, or `none`, or is `loading` them, or `failed` to. */
export const pagingAtom = (name) =>
  atom((get) => {
    if (!get(accountAtom)[name].hasOlder) return 'none';
    const status = get(loadsAtom)[name];
    return status === 'loading' || status === 'failed' ? status : 'more';
  });

/** Settings that show as changed while the server is being told. */
export const changingSettingsAtom = atom({ parent: {}, preferences: {} });

export const settingsAtom = (name) => {
  const savedAtom = accountField(name);
  return atom((get) => get(savedAtom) && { ...get(savedAtom), ...get(changingSettingsAtom)[name] });
};
