import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { canOpenSystemSettings, openSystemSettings } from '../../../platform/systemSettings';
import { requestNotificationPermission } from '../../../state/actions/notifications.js';
import { notificationPermissionAtom } from '../../../state/atoms/device.js';
import Banner from '../../shared/Banner.js';
import Button from '../../shared/Button.js';

const PermissionBanner = () => {
  const { t } = useTranslation();
  const permission = useAtomValue(notificationPermissionAtom);
  if (permission === 'granted') return null;

  const remedy =
    permission === 'undetermined'
      ? { label: t('home.permission.allow'), onPress: () => requestNotificationPermission() }
      : canOpenSystemSettings && {
          label: t('home.permission.openSettings'),
          onPress: () => openSystemSettings(),
        };
  const message = t('home.permission.message');

  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      title={t('home.permission.title')}
      message={remedy ? message : `${message} ${t('home.permission.inBrowser')}`}>
      {remedy && <Button kind="secondary" {...remedy} />}
    </Banner>
  );
};

export default PermissionBanner;
