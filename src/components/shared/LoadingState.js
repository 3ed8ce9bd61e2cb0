import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, space } from '../../styles/theme.js';

const LoadingState = () => {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.muted}
      style={styles.spinner}
    />
  );
};

const styles = StyleSheet.create({ spinner: { padding: space.xxl } });

export default LoadingState;
