import { atom } from 'jotai';

import { memoize } from '../../../rules/memoize.js';

export const positionsAtom = atom({});

export const etasAtom = atom({});

export const positionAtom = memoize((rideId) => atom((get) => get(positionsAtom)[rideId] ?? null));

export const etaAtom = memoize((rideId) => atom((get) => get(etasAtom)[rideId] ?? null));
