import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { space } from '../../../styles/theme.js';
import Chip from '../../shared/Chip.js';
import ChipRow from '../../shared/ChipRow.js';

const PHRASES = ['late', 'noBus', 'leftBehind'];

/** What parents write most, one tap away. A phrase only fills the box. */
const QuickPhrases = ({ onPick }) => {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  return (
    <View style={styles.strip}>
      <ChipRow>
        {PHRASES.map((key) => t(`dispatch.composer.phrases.${key}`)).map((phrase) => (
          <View key={phrase} style={{ maxWidth: width - 2 * space.xxl }}>
            <Chip label={phrase} onPress={() => onPick(phrase)} />
          </View>
        ))}
      </ChipRow>
    </View>
  );
};

QuickPhrases.propTypes = { onPick: PropTypes.func.isRequired };

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.lg },
});

export default QuickPhrases;
