import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import RideTag from './RideTag.js';
import { isDecisionOpen } from '../../../../rules/cutoff.js';
import { setDraft } from '../../../state/actions/messages.js';
import { loadRide } from '../../../state/actions/rides.js';
import { rideAtom, rideStatusAtom } from '../../../state/atoms/rides.js';
import { useNow } from '../../../state/clock.js';
import { colors, radius, space } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';
import IconButton from '../../shared/IconButton.js';

const detach = () => setDraft({ rideId: null });

/** The ride that will go with the message being written. */
const AttachedRide = ({ rideId }) => {
  const { t } = useTranslation();
  const ride = useAtomValue(rideAtom(rideId));
  const isGone = useAtomValue(rideStatusAtom(rideId)) === 'gone';
  const now = useNow();

  useEffect(() => {
    if (isGone) detach();
    else loadRide(rideId);
  }, [rideId, isGone]);

  return (
    <View style={styles.attachment}>
      <RideTag rideId={rideId} style={styles.tag}>
        <IconButton icon="close" label={t('dispatch.ride.remove')} onPress={detach} />
      </RideTag>
      {ride && !isDecisionOpen(ride, now) && (
        <AppText variant="caption" tone="warning">
          {t('dispatch.ride.pastCutoff')}
        </AppText>
      )}
    </View>
  );
};

AttachedRide.propTypes = { rideId: PropTypes.string.isRequired };

const styles = StyleSheet.create({
  attachment: { gap: space.xs },
  tag: {
    paddingLeft: space.md,
    paddingRight: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.goldTint,
  },
});

export default AttachedRide;
