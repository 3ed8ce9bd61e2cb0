import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import EtaText from './EtaText.js';
import PositionAge from './PositionAge.js';
import { isOver } from '../../../../rules/rideStatus.js';
import { colors, space } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';
import EmergencyNotice from '../../shared/EmergencyNotice.js';
import { useAnnouncement } from '../../shared/useAnnouncement.js';
import { useEtaText } from '../useEtaText.js';

const UNTRACKED = {
  scheduled: 'map.notStarted',
  completed: 'map.completed',
  cancelled: 'map.cancelled',
};

/** The gold header, which tells of the bus: when it comes, and how fresh that news is. */
const SheetHeader = ({ ride, position, isAlarm }) => {
  const { t } = useTranslation();
  const eta = useEtaText(ride);
  const untracked = UNTRACKED[ride.state] && t(UNTRACKED[ride.state]);
  useAnnouncement(eta?.unavailable ? eta.spoken : untracked);
  return (
    <View style={styles.header}>
      {eta ? (
        <EtaText eta={eta} variant="title" />
      ) : (
        <AppText variant="title">{untracked ?? ride.route.name}</AppText>
      )}
      {isOver(ride) ? (
        <AppText variant="small">{t('map.notStarted')}</AppText>
      ) : (
        <PositionAge bus={ride.vehicleNumber} position={position} />
      )}
      {eta?.unavailable && !isAlarm && <EmergencyNotice style={styles.notice} />}
    </View>
  );
};

SheetHeader.propTypes = {
  ride: PropTypes.object.isRequired,
  position: PropTypes.object,
  isAlarm: PropTypes.bool,
};

const styles = StyleSheet.create({
  header: {
    gap: space.xxs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.gold,
  },
  notice: { marginTop: space.sm },
});

export default SheetHeader;
