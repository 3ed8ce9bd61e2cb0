import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { layout, sizes, space } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';
import Touchable from '../../shared/Touchable.js';

/** A title over its description, and its control at the end. With `onPress` all of it is the target. */
const Row = ({ title, description, end, ...touchable }) => {
  const Frame = touchable.onPress ? Touchable : View;
  return (
    <Frame {...touchable} style={styles.row}>
      <View style={styles.words}>
        <AppText style={styles.title}>{title}</AppText>
        {description && (
          <AppText variant="small" tone="muted">
            {description}
          </AppText>
        )}
      </View>
      {end}
    </Frame>
  );
};

Row.propTypes = {
  title: PropTypes.string.isRequired,
  description: PropTypes.string,
  end: PropTypes.node,
};

const styles = StyleSheet.create({
  row: { ...layout.row, minHeight: sizes.target, paddingVertical: space.md },
  words: { flex: 1, gap: space.xxs },
  title: { fontWeight: '500' },
});

export default Row;
