import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';

/** The words from `useEtaText`. A time always carries the mark that says it is an estimate. */
const EtaText = ({ eta, variant }) => {
  const { t } = useTranslation();
  return (
    <View testID="eta" accessible accessibilityLabel={eta.spoken} role="group" style={styles.line}>
      <AppText variant={variant} style={styles.words}>
        {eta.text}
      </AppText>
      {eta.isEstimate && (
        <AppText variant="caption" style={styles.mark}>
          {t('map.estimateMark')}
        </AppText>
      )}
    </View>
  );
};

EtaText.propTypes = { eta: PropTypes.object.isRequired, variant: AppText.propTypes.variant };

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  words: { flexShrink: 1 },
  mark: { paddingHorizontal: space.sm, borderRadius: radius.sm, backgroundColor: colors.pressed },
});

export default EtaText;
