import PropTypes from 'prop-types';
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layout, space } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';

/** A heading over a card of rows, with a line between each two. */
const Section = ({ title, children }) => (
  <View style={styles.section}>
    <AppText variant="heading" heading={2} style={styles.title}>
      {title}
    </AppText>
    <View style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </View>
  </View>
);

Section.propTypes = { title: PropTypes.string.isRequired, children: PropTypes.node };

const styles = StyleSheet.create({
  section: { gap: space.sm, marginTop: space.sm },
  title: { marginHorizontal: space.xs },
  card: { ...layout.card, paddingHorizontal: space.lg, paddingVertical: space.xs },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
});

export default Section;
