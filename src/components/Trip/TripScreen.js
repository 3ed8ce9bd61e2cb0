import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';

const TripScreen = () => {
  const { t } = useTranslation();
  return <Text>{t('trip.title')}</Text>;
};

export default TripScreen;
