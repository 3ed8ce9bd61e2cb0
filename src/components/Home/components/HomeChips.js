import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { unreadAlertCountAtom } from '../../../state/atoms/alerts.js';
import { unreadMessageCountAtom } from '../../../state/atoms/messages.js';
import { providerAtom } from '../../../state/atoms/session.js';
import Chip from '../../shared/Chip.js';

const HomeChips = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { messagingEnabled, callingEnabled } = useAtomValue(providerAtom) ?? {};
  const unreadAlerts = useAtomValue(unreadAlertCountAtom);
  const unreadMessages = useAtomValue(unreadMessageCountAtom);

  const chip = (screen, name, icon, total = 0) => (
    <Chip
      label={name}
      icon={icon}
      count={total}
      accessibilityLabel={total > 0 ? t('home.chipUnread', { name, total }) : name}
      onPress={() => navigation.navigate(screen)}
    />
  );

  return (
    <>
      {chip('Calendar', t('home.calendar'), 'calendar-month')}
      {chip('Alerts', t('home.alerts'), 'bell', unreadAlerts)}
      {(messagingEnabled || callingEnabled) &&
        chip('Dispatch', t('home.dispatch'), 'headset', messagingEnabled ? unreadMessages : 0)}
    </>
  );
};

export default HomeChips;
