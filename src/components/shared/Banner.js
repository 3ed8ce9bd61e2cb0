import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText.js';
import ButtonRow from './ButtonRow.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';
import { layout, radius, space, tones } from '../../styles/theme.js';

/** A tinted message. Its children are its buttons. */
const Banner = ({ tone = 'neutral', icon, title, message, children, onDismiss, style }) => {
  const { t } = useTranslation();
  const { color, tint } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tint }, style]}>
      <View style={styles.top}>
        {icon && <Icon name={icon} size={20} color={color} />}
        <View style={layout.fill}>
          {title && <AppText variant="label">{title}</AppText>}
          {message && <AppText variant="small">{message}</AppText>}
        </View>
        {onDismiss && (
          <IconButton
            icon="close"
            label={t('common.dismiss')}
            onPress={onDismiss}
            style={styles.dismiss}
          />
        )}
      </View>
      {children && <ButtonRow>{children}</ButtonRow>}
    </View>
  );
};

Banner.propTypes = {
  tone: PropTypes.oneOf(Object.keys(tones)),
  icon: PropTypes.string,
  title: PropTypes.string,
  message: PropTypes.string,
  children: PropTypes.node,
  onDismiss: PropTypes.func,
  style: PropTypes.any,
};

const styles = StyleSheet.create({
  banner: { gap: space.sm, padding: space.md, borderRadius: radius.md },
  top: { flexDirection: 'row', gap: space.sm },
  dismiss: { margin: -space.md, marginLeft: 0 },
});

export default Banner;
