import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from './AppText.js';
import { radius, space, tones, type } from '../../styles/theme.js';

const STATE_TONES = {
  scheduled: 'neutral',
  active: 'success',
  completed: 'neutral',
  cancelled: 'warning',
};

/** The state of the bus's run, which is not the same as where the child is. */
const StateTag = ({ state }) => {
  const { t } = useTranslation();
  const tone = STATE_TONES[state];
  return (
    <AppText
      variant="caption"
      tone={tone}
      style={[styles.tag, { backgroundColor: tones[tone].tint }]}>
      {t(`common.state.${state}`)}
    </AppText>
  );
};

StateTag.propTypes = { state: PropTypes.oneOf(Object.keys(STATE_TONES)).isRequired };

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.md,
    overflow: 'hidden',
    fontWeight: type.label.fontWeight,
  },
});

export default StateTag;
