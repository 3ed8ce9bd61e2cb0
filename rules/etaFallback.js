import CheapRuler from 'cheap-ruler';

const SLOWEST_KPH = 20;

/** Straight-line distance at the bus's speed, or 20 km/h if that is more, in whole minutes. */
export const approximateMinutes = ({ lat, lng, speedKph }, stop) => {
  const kilometres = new CheapRuler(lat).distance([lng, lat], [stop.lng, stop.lat]);
  return Math.ceil((kilometres / Math.max(speedKph ?? 0, SLOWEST_KPH)) * 60);
};
