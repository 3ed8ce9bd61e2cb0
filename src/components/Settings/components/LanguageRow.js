import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Row from './Row.js';
import { space } from '../../../styles/theme.js';
import LanguageSwitch from '../../shared/LanguageSwitch.js';

const LanguageRow = () => {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Row title={t('settings.language')} />
      <LanguageSwitch />
    </View>
  );
};

const styles = StyleSheet.create({ row: { paddingBottom: space.lg } });

export default LanguageRow;
