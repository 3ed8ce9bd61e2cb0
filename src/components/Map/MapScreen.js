import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import LiveMap from './components/LiveMap.js';
import { childAtom, rideAtom } from '../../state/atoms/rides.js';
import EmptyState from '../shared/EmptyState.js';
import Screen from '../shared/Screen.js';

/** The live map of one ride. */
const MapScreen = ({ route }) => {
  const { t } = useTranslation();
  const ride = useAtomValue(rideAtom(route.params.rideId));
  const child = useAtomValue(childAtom(ride?.childId));
  const [headerHeight, setHeaderHeight] = useState(0);

  if (!ride) {
    return (
      <Screen scroll title={t('map.untitled')}>
        <EmptyState icon="map-marker-off-outline" message={t('map.gone')} />
      </Screen>
    );
  }
  return (
    <Screen
      floating
      title={child ? t('map.title', { child: child.firstName }) : t('map.untitled')}
      onHeaderLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && setHeaderHeight(layout.height)
      }>
      <LiveMap key={ride.id} ride={ride} top={headerHeight} />
    </Screen>
  );
};

MapScreen.propTypes = { route: PropTypes.object.isRequired };

export default MapScreen;
