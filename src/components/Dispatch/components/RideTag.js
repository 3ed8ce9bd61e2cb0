import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { childAtom, rideAtom } from '../../../state/atoms/rides.js';
import { colors, radius, space } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';
import Icon from '../../shared/Icon.js';
import { useChildColor } from '../../shared/useChildColor.js';
import { useTimeFormat } from '../../shared/useTimeFormat.js';

/** The chip that names the ride a message is about. Its children follow the name. */
const RideTag = ({ rideId, style, children }) => {
  const { t } = useTranslation();
  const { day } = useTimeFormat();
  const ride = useAtomValue(rideAtom(rideId));
  const child = useAtomValue(childAtom(ride?.childId));
  const color = useChildColor(ride?.childId);
  const name =
    ride && child
      ? [child.firstName, t(`common.ride.${ride.direction}`), day(ride.date)].join(' · ')
      : t('dispatch.ride.unknown');

  return (
    <View style={[styles.tag, style]}>
      <Icon name="bus" size={16} color={child ? color : colors.muted} />
      <AppText variant="caption" style={styles.name}>
        {name}
      </AppText>
      {children}
    </View>
  );
};

RideTag.propTypes = {
  rideId: PropTypes.string.isRequired,
  style: PropTypes.any,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
  name: { flexShrink: 1, fontWeight: '600', paddingVertical: space.xxs },
});

export default RideTag;
