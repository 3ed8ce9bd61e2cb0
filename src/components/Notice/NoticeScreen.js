import { useTranslation } from 'react-i18next';

import FullNotice from './components/FullNotice.js';
import LanguageSwitch from '../shared/LanguageSwitch.js';
import Screen from '../shared/Screen.js';

/** The notice to read again. It needs neither a session nor a network. */
const NoticeScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen scroll title={t('notice.screen.title')}>
      <LanguageSwitch />
      <FullNotice withCallButton />
    </Screen>
  );
};

export default NoticeScreen;
