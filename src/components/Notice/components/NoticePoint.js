import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { colors, layout, space } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';
import Badge from '../../shared/Badge.js';

const NoticePoint = ({ icon, title, body, urgent }) => (
  <View style={styles.point}>
    <Badge
      icon={icon}
      color={urgent ? colors.danger : colors.gold}
      iconColor={urgent ? colors.inverse : colors.text}
    />
    <View style={layout.fill}>
      <AppText variant="label" heading={2}>
        {title}
      </AppText>
      <AppText variant="small" tone={urgent ? 'text' : 'muted'}>
        {body}
      </AppText>
    </View>
  </View>
);

NoticePoint.propTypes = {
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  body: PropTypes.string.isRequired,
  urgent: PropTypes.bool,
};

const styles = StyleSheet.create({ point: { flexDirection: 'row', gap: space.md } });

export default NoticePoint;
