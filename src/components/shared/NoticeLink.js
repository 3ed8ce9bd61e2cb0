import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from './Button.js';

const NoticeLink = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      kind="text"
      icon="shield-alert-outline"
      label={t('notice.screen.title')}
      onPress={() => navigation.navigate('Notice')}
    />
  );
};

export default NoticeLink;
