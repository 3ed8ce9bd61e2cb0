import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { space } from '../../../styles/theme.js';
import Chip from '../../shared/Chip.js';

const PHRASES = ['late', 'noBus', 'leftBehind'];

/** What parents write most, one tap away. A phrase only fills the box. */
const QuickPhrases = ({ onPick }) => {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.phrases}>
      {PHRASES.map((key) => t(`dispatch.composer.phrases.${key}`)).map((phrase) => (
        <View key={phrase} style={{ maxWidth: width - 2 * space.xxl }}>
          <Chip label={phrase} onPress={() => onPick(phrase)} />
        </View>
      ))}
    </ScrollView>
  );
};

QuickPhrases.propTypes = { onPick: PropTypes.func.isRequired };

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.lg },
  phrases: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
});

export default QuickPhrases;
