import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Opens the live map of a ride under way, and the trip details of any other. */
export const useOpenRide = () => {
  const navigation = useNavigation();
  return useCallback(
    ({ id, state }) => navigation.navigate(state === 'active' ? 'Map' : 'Trip', { rideId: id }),
    [navigation]
  );
};
