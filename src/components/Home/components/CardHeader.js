import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { layout, space } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';
import ChildBadge from '../../shared/ChildBadge.js';

/** Whose card this is. `children` stand at its right. */
const CardHeader = ({ child, subtitle, children }) => (
  <View style={styles.header}>
    <ChildBadge child={child} size={40} />
    <View style={styles.names}>
      <AppText variant="heading">{child.firstName}</AppText>
      <AppText variant="caption" tone="muted">
        {subtitle}
      </AppText>
    </View>
    {children}
  </View>
);

CardHeader.propTypes = {
  child: PropTypes.object.isRequired,
  subtitle: PropTypes.string.isRequired,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  header: { ...layout.row, flexWrap: 'wrap', rowGap: space.xs },
  names: { flexGrow: 1, flexBasis: 110 },
});

export default CardHeader;
