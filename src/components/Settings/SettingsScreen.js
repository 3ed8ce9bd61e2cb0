import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';

const SettingsScreen = () => {
  const { t } = useTranslation();
  return <Text>{t('settings.title')}</Text>;
};

export default SettingsScreen;
