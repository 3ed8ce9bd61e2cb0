import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { layout, space } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';

const Card = ({ title, children }) => (
  <View style={styles.card}>
    {title && (
      <AppText variant="heading" heading={2}>
        {title}
      </AppText>
    )}
    {children}
  </View>
);

Card.propTypes = { title: PropTypes.string, children: PropTypes.node };

const styles = StyleSheet.create({ card: { ...layout.card, gap: space.md, padding: space.lg } });

export default Card;
