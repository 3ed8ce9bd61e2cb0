import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space, type } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';
import Badge from '../../shared/Badge.js';
import { useChildColor } from '../../shared/useChildColor.js';

const STEPS = [
  { key: 'onTheWay', icon: 'bus', textAlign: 'left' },
  { key: 'onBoard', icon: 'seat-passenger', textAlign: 'center' },
  { key: 'droppedOff', icon: 'check-bold', textAlign: 'right' },
];
const MARK_SIZE = 26;
const STOP_SIZE = 18;
// Three labels share a line, and the status above says the same at any size.
const MAX_LABEL_SCALE = 1.5;

/** The ride drawn as a route with three stops. `stalled` marks the one that should have come next. */
const RideSteps = ({ childId, reached, stalled }) => {
  const { t } = useTranslation();
  const color = useChildColor(childId);

  const mark = ({ key, icon }, index) => {
    if (index < reached) return <Badge key={key} icon={icon} color={color} size={MARK_SIZE} />;
    if (stalled && index === reached) {
      return <Badge key={key} icon="help" color={colors.danger} size={MARK_SIZE} />;
    }
    return <View key={key} style={styles.stop} />;
  };
  const leg = (index) => (
    <View key={index} style={[styles.leg, index < reached && { backgroundColor: color }]} />
  );

  return (
    <View aria-hidden>
      <View style={styles.track}>
        {STEPS.flatMap((step, index) => [index > 0 && leg(index), mark(step, index)])}
      </View>
      <View style={styles.labels}>
        {STEPS.map(({ key, textAlign }, index) => (
          <AppText
            key={key}
            variant="caption"
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            tone={index === reached - 1 ? 'text' : 'muted'}
            style={[styles.label, { textAlign }, index === reached - 1 && styles.current]}>
            {t(`home.steps.${key}`)}
          </AppText>
        ))}
      </View>
    </View>
  );
};

RideSteps.propTypes = {
  childId: PropTypes.string.isRequired,
  reached: PropTypes.number.isRequired,
  stalled: PropTypes.bool,
};

const styles = StyleSheet.create({
  track: { flexDirection: 'row', alignItems: 'center', height: MARK_SIZE },
  leg: { flex: 1, height: 5, marginHorizontal: -1, zIndex: -1, backgroundColor: colors.divider },
  stop: {
    width: STOP_SIZE,
    height: STOP_SIZE,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  labels: { flexDirection: 'row', marginTop: space.xs },
  label: { flex: 1 },
  current: { fontWeight: type.label.fontWeight },
});

export default RideSteps;
