import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import CutoffNote from './CutoffNote.js';
import DecisionStatus from './DecisionStatus.js';
import { isDecisionOpen } from '../../../../rules/cutoff.js';
import { decideRide } from '../../../state/actions/decisions.js';
import { useNow } from '../../../state/clock.js';
import { layout, space } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';
import Button from '../../shared/Button.js';
import ButtonRow from '../../shared/ButtonRow.js';
import ChildBadge from '../../shared/ChildBadge.js';
import IconButton from '../../shared/IconButton.js';
import { useOpenRide } from '../../shared/useOpenRide.js';
import { useTimeFormat } from '../../shared/useTimeFormat.js';
import { rideShape } from '../rideShape.js';

/** One ride with its decision. Confirm and Skip keep their places, so a double tap undoes nothing. */
const RideCard = ({ ride, child, onSkip }) => {
  const { t } = useTranslation();
  const { clock, moment } = useTimeFormat();
  const openRide = useOpenRide();
  const isOpen = isDecisionOpen(ride, useNow());
  const chosen = ride.decision?.decision;
  const name = t(`common.ride.${ride.direction}`);

  return (
    <View role="group" aria-label={name} style={styles.card}>
      <View style={layout.row}>
        <ChildBadge child={child} />
        <View style={layout.fill}>
          <AppText variant="heading" heading={3}>
            {name} · {clock(ride.scheduledAt)}
          </AppText>
          <AppText variant="small" tone="muted">
            {ride.stop.name} · {t('common.bus', { bus: ride.vehicleNumber })}
          </AppText>
        </View>
        <IconButton
          icon="chevron-right"
          label={t('calendar.details')}
          onPress={() => openRide(ride)}
          style={styles.details}
        />
      </View>
      <DecisionStatus ride={ride} child={child} isOpen={isOpen} />
      <ButtonRow>
        <Button
          label={t('calendar.confirm')}
          disabled={!isOpen || chosen === 'confirmed'}
          onPress={() => decideRide(ride.id, 'confirmed')}
          style={styles.choice}
        />
        <Button
          kind="secondary"
          label={t('calendar.skip')}
          disabled={!isOpen || chosen === 'skipped'}
          onPress={onSkip}
          style={styles.choice}
        />
      </ButtonRow>
      {isOpen ? (
        <AppText variant="caption" tone="muted">
          {t('calendar.openUntil', { time: moment(ride.cutoffAt) })}
        </AppText>
      ) : (
        <CutoffNote rideId={ride.id} />
      )}
    </View>
  );
};

RideCard.propTypes = {
  ride: rideShape.isRequired,
  child: PropTypes.object.isRequired,
  onSkip: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  card: { ...layout.card, gap: space.md, padding: space.lg },
  details: { marginHorizontal: -space.sm },
  choice: { flexGrow: 1, minWidth: '45%' },
});

export default RideCard;
