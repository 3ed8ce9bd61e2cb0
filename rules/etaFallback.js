import { metresBetween } from './places.js';

const SLOWEST_KPH = 20;

/** Straight-line distance at the bus's speed, or 20 km/h if that is more, in whole minutes. */
export const approximateMinutes = (position, stop) => {
  const kilometres = metresBetween(position, stop) / 1000;
  return Math.ceil((kilometres / Math.max(position.speedKph ?? 0, SLOWEST_KPH)) * 60);
};
