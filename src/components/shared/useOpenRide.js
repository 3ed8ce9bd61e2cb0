import { useNavigation } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useCallback } from 'react';

import { rideAtom } from '../../state/atoms/rides.js';

/** Opens the live map of a ride under way, and the trip details of any other. */
export const useOpenRide = () => {
  const navigation = useNavigation();
  const store = useStore();
  return useCallback(
    ({ id }) => {
      const isActive = store.get(rideAtom(id))?.state === 'active';
      navigation.navigate(isActive ? 'Map' : 'Trip', { rideId: id });
    },
    [navigation, store]
  );
};
