import PropTypes from 'prop-types';
import { ActivityIndicator, StyleSheet } from 'react-native';

import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';
import { colors, radius, sizes, space } from '../../styles/theme.js';

const filled = (fill, ink) => ({ fill, border: fill, ink });

const KINDS = {
  primary: filled(colors.gold, colors.text),
  dark: filled(colors.text, colors.inverse),
  danger: filled(colors.danger, colors.inverse),
  secondary: { fill: colors.surface, border: colors.outline, ink: colors.text },
  dangerOutline: { fill: colors.surface, border: colors.danger, ink: colors.danger },
  text: filled('transparent', colors.info),
};

const disabledLook = (kind) =>
  filled(kind === 'text' ? 'transparent' : colors.disabled, colors.muted);

/** A pill button whose label wraps, so that large text is never cut. */
const Button = ({
  label,
  onPress,
  kind = 'primary',
  icon,
  disabled = false,
  busy = false,
  accessibilityLabel,
  style,
}) => {
  const { fill, border, ink } = disabled ? disabledLook(kind) : KINDS[kind];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: fill, borderColor: border }, style]}>
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {!busy && icon && <Icon name={icon} size={20} color={ink} />}
      <AppText variant="label" style={[styles.label, { color: ink }]}>
        {label}
      </AppText>
    </Touchable>
  );
};

Button.propTypes = {
  label: PropTypes.string.isRequired,
  onPress: PropTypes.func,
  kind: PropTypes.oneOf(Object.keys(KINDS)),
  icon: PropTypes.string,
  disabled: PropTypes.bool,
  busy: PropTypes.bool,
  accessibilityLabel: PropTypes.string,
  style: PropTypes.any,
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});

export default Button;
