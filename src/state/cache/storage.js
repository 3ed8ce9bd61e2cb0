import AsyncStorage from '@react-native-async-storage/async-storage';

import { createQueue, tolerate } from '../tasks.js';

const inOrder = createQueue();

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

export const nullable = (shape) => (value) => value === null || fits(value, shape);

export const mapOf = (shape) => (value) =>
  isObject(value) && Object.values(value).every((entry) => fits(entry, shape));

/** A shape is a `typeof` name, a test, `[shape]` for a list, or an object of shapes. */
const fits = (value, shape) => {
  if (typeof shape === 'string') return typeof value === shape;
  if (typeof shape === 'function') return shape(value);
  if (Array.isArray(shape)) return Array.isArray(value) && value.every((v) => fits(v, shape[0]));
  return isObject(value) && Object.keys(shape).every((key) => fits(value[key], shape[key]));
};

/**
 * One JSON value in the phone's storage. Each has a key of its own, so that one that is damaged
 * takes no other with it.
 */
export const storedValue = (key, shape) => ({
  /** Null when nothing is stored, and `ifDamaged` when it is cut off or of another shape. */
  read: async (ifDamaged = null) => {
    try {
      const value = JSON.parse(await inOrder(() => AsyncStorage.getItem(key)));
      return value === null || fits(value, shape) ? value : ifDamaged;
    } catch {
      return ifDamaged;
    }
  },

  /** Null removes it. Resolves to whether it was written. */
  write: (value) =>
    inOrder(async () => {
      if (value === null) await AsyncStorage.removeItem(key);
      else await AsyncStorage.setItem(key, JSON.stringify(value));
      return true;
    }).catch((error) => {
      tolerate(error);
      return false;
    }),
});
