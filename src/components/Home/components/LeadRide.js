import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import CardHeader from './CardHeader.js';
import RideSteps from './RideSteps.js';
import { useRideCard } from './useRideCard.js';
import { pinnedRidesAtom } from '../../../state/atoms/alerts.js';
import { colors, layout, sizes, space } from '../../../styles/theme.js';
import EtaText from '../../Map/components/EtaText.js';
import { useEtaText } from '../../Map/useEtaText.js';
import AlarmActions from '../../shared/AlarmActions.js';
import AppText from '../../shared/AppText.js';
import CardButton from '../../shared/CardButton';
import DispatchActions from '../../shared/DispatchActions.js';
import EmergencyNotice from '../../shared/EmergencyNotice.js';
import Icon from '../../shared/Icon.js';
import RideStatus from '../../shared/RideStatus.js';
import StateTag from '../../shared/StateTag.js';
import { useOpenRide } from '../../shared/useOpenRide.js';

const LeadRide = ({ child, ride }) => {
  const { t } = useTranslation();
  const openRide = useOpenRide();
  const { name, sentence, footnote, status } = useRideCard(child, ride);
  const { tone, step } = status;
  const eta = useEtaText(ride);
  const isPinned = useAtomValue(pinnedRidesAtom).some(({ id }) => id === ride.id);

  const isActive = ride.state === 'active';
  const isAlarm = tone === 'danger';
  const { scheduledBus, wrongStop } = ride.statusEvent?.facts ?? {};
  const isAboardCancelled = ride.state === 'cancelled' && ride.childStatus === 'on_board';

  return (
    <>
      <CardButton
        sentence={[sentence, eta?.spoken, footnote].filter(Boolean).join(' ')}
        accessibilityHint={t(isActive ? 'home.openMap' : 'home.openTrip')}
        onPress={() => openRide(ride)}>
        <View style={styles.body}>
          <CardHeader child={child} subtitle={name}>
            <StateTag state={ride.state} />
          </CardHeader>
          <RideStatus status={status} />
          {isActive && eta && <EtaText eta={eta} variant="heading" />}
          {step !== null && <RideSteps childId={child.id} reached={step} stalled={isAlarm} />}
          {footnote !== '' && (
            <AppText variant="caption" tone="muted">
              {footnote}
            </AppText>
          )}
        </View>
        {isActive && (
          <View style={styles.mapBand}>
            <Icon name="map-marker-path" />
            <AppText variant="label" style={layout.fill}>
              {t('home.openMap')}
            </AppText>
            <Icon name="chevron-right" />
          </View>
        )}
      </CardButton>
      {isAlarm && !isPinned && <AlarmActions rideId={ride.id} style={styles.help} />}
      {!isAlarm && Boolean(scheduledBus || wrongStop || isAboardCancelled) && (
        <DispatchActions rideId={ride.id} style={styles.help} />
      )}
      {!isAlarm && eta?.unavailable && <EmergencyNotice style={styles.help} />}
    </>
  );
};

LeadRide.propTypes = { child: PropTypes.object.isRequired, ride: PropTypes.object.isRequired };

const styles = StyleSheet.create({
  body: { gap: space.md, padding: space.lg },
  mapBand: {
    ...layout.row,
    minHeight: sizes.target,
    paddingLeft: space.lg,
    paddingRight: space.md,
    backgroundColor: colors.gold,
  },
  help: { margin: space.md },
});

export default LeadRide;
