import CheapRuler from 'cheap-ruler';

// Closer than this, two pins mark one corner; further, and a child would wait in the wrong place.
const SAME_PLACE_METRES = 100;

export const metresBetween = (a, b) =>
  new CheapRuler(a.lat, 'meters').distance([a.lng, a.lat], [b.lng, b.lat]);

export const isSamePlace = (a, b) => metresBetween(a, b) <= SAME_PLACE_METRES;

/** For a point of a decoded polyline. */
export const isOnEarth = ([lat, lng]) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
