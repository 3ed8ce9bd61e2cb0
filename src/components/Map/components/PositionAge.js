import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MINUTE, SECOND } from '../../../../rules/durations.js';
import { positionAgeMs, positionFreshness } from '../../../../rules/positionAge.js';
import { formatMinutes } from '../../../../rules/time.js';
import { useNow } from '../../../state/clock.js';
import { colors, radius, space } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';

/** Which bus this is, and how old its position is. */
const PositionAge = ({ bus, position }) => {
  const { t, i18n } = useTranslation();
  const now = useNow();
  const parts = [t('common.bus', { bus })];
  if (position) {
    const ms = positionAgeMs(position.recordedAt, now);
    const age =
      ms < MINUTE
        ? t('map.seconds', { seconds: Math.floor(ms / SECOND) })
        : formatMinutes(Math.floor(ms / MINUTE), i18n.language);
    parts.push(t('map.updated', { age }));
  }
  return (
    <View style={styles.line}>
      <AppText variant="small" style={styles.words}>
        {parts.join(' · ')}
      </AppText>
      {position && positionFreshness(position.recordedAt, now) !== 'live' && (
        <AppText variant="caption" tone="inverse" style={styles.badge}>
          {t('map.delayed')}
        </AppText>
      )}
    </View>
  );
};

PositionAge.propTypes = { bus: PropTypes.string.isRequired, position: PropTypes.object };

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  words: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  badge: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.sm,
    fontWeight: '600',
    backgroundColor: colors.text,
  },
});

export default PositionAge;
