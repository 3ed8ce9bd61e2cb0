import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';

import { useOpenRide } from '../components/shared/useOpenRide.js';
import { takeNavigationTarget } from '../state/actions/notifications.js';
import { navigationTargetAtom } from '../state/atoms/device.js';

/** Opens what a tapped notification is about. Home calls it, so Back from there leads to Home. */
export const useNotificationTaps = () => {
  const navigation = useNavigation();
  const openRide = useOpenRide();
  const waiting = useAtomValue(navigationTargetAtom);

  useEffect(() => {
    const target = waiting && takeNavigationTarget();
    if (target?.kind === 'ride') openRide({ id: target.rideId });
    if (target?.kind === 'inbox') navigation.navigate('Alerts');
    if (target?.kind === 'dispatch') navigation.navigate('Dispatch');
  }, [navigation, openRide, waiting]);
};
