import { useTranslation } from 'react-i18next';

import {
  requestNotificationPermission,
  skipNotificationPermission,
} from '../../state/actions/notifications.js';
import AppBadge from '../shared/AppBadge.js';
import Button from '../shared/Button.js';
import EmptyState from '../shared/EmptyState.js';
import Screen from '../shared/Screen.js';

/** Says why, before the system asks: it asks only once. */
const PermissionScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen scroll title={t('notice.permission.title')} leading={<AppBadge />}>
      <EmptyState
        icon="bell-ring-outline"
        title={t('notice.permission.heading')}
        message={t('notice.permission.why')}
      />
      <Button
        label={t('notice.permission.allow')}
        onPress={() => requestNotificationPermission()}
      />
      <Button
        kind="text"
        label={t('notice.permission.later')}
        onPress={() => skipNotificationPermission()}
      />
    </Screen>
  );
};

export default PermissionScreen;
