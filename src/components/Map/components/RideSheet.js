import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import SheetHeader from './SheetHeader.js';
import { isOnAnotherBus } from '../../../../rules/arrivalOutlook.js';
import { ALARM_TYPES } from '../../../../rules/eventTypes.js';
import { childAtom } from '../../../state/atoms/rides.js';
import { colors, layout, radius, shadows, space } from '../../../styles/theme.js';
import AlarmActions from '../../shared/AlarmActions.js';
import Banner from '../../shared/Banner.js';
import Button from '../../shared/Button.js';
import ChildBadge from '../../shared/ChildBadge.js';
import DispatchActions from '../../shared/DispatchActions.js';
import RideStatus from '../../shared/RideStatus.js';
import { useRideStatus } from '../../shared/useRideStatus.js';

/** The sheet under the map. It is as tall as its words, and scrolls once they would hide the map. */
const RideSheet = ({ ride, position, onLayout }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const child = useAtomValue(childAtom(ride.childId));
  const status = useRideStatus(ride);
  const insets = useSafeAreaInsets();
  const isAlarm = ALARM_TYPES.includes(ride.childStatus);
  return (
    <View testID="map-sheet" onLayout={onLayout} style={styles.sheet}>
      <ScrollView tabIndex={0} bounces={false} style={styles.scroller}>
        <SheetHeader ride={ride} position={position} isAlarm={isAlarm} />
        <View style={[styles.body, { paddingBottom: insets.bottom + space.md }]}>
          {position && isOnAnotherBus(ride) && (
            <Banner
              tone="warning"
              icon="bus-alert"
              message={t('map.anotherBus', ride.statusEvent.facts)}
            />
          )}
          <View style={styles.status}>
            {child && <ChildBadge child={child} />}
            <View style={layout.fill}>
              <RideStatus status={status} variant="title" />
            </View>
          </View>
          {isAlarm ? <AlarmActions rideId={ride.id} /> : <DispatchActions rideId={ride.id} />}
          <Button
            kind="text"
            label={t('map.tripDetails')}
            onPress={() => navigation.navigate('Trip', { rideId: ride.id })}
            style={styles.details}
          />
        </View>
      </ScrollView>
    </View>
  );
};

RideSheet.propTypes = {
  ride: PropTypes.object.isRequired,
  position: PropTypes.object,
  onLayout: PropTypes.func.isRequired,
};

const roundedTop = { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg };

const styles = StyleSheet.create({
  sheet: {
    ...layout.column,
    ...roundedTop,
    ...shadows.raised,
    maxHeight: '55%',
    marginTop: 'auto',
    backgroundColor: colors.surface,
  },
  scroller: { ...roundedTop, flexGrow: 0 },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.md },
  details: { marginVertical: -space.sm },
  status: { ...layout.row, alignItems: 'flex-start' },
});

export default RideSheet;
