import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { markAllAlertsRead } from '../../../state/actions/alerts.js';
import { unreadAlertCountAtom } from '../../../state/atoms/alerts.js';
import { space } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';
import Button from '../../shared/Button.js';
import ButtonRow from '../../shared/ButtonRow.js';
import { useTimeFormat } from '../../shared/useTimeFormat.js';

/** How many of the listed alerts are unread, with a way to mark them all. */
const InboxSummary = ({ alerts, childId }) => {
  const { t } = useTranslation();
  const { zoneLabel } = useTimeFormat();
  const unreadInAll = useAtomValue(unreadAlertCountAtom);
  const total = childId ? alerts.filter(({ readAt }) => !readAt).length : unreadInAll;
  return (
    <View style={styles.summary}>
      {total > 0 && (
        <ButtonRow style={styles.unread}>
          <AppText variant="heading">{t('inbox.unreadCount', { total })}</AppText>
          <Button
            kind="text"
            icon="check-all"
            label={t('inbox.markAllRead')}
            onPress={() => markAllAlertsRead(childId)}
            style={styles.markAll}
          />
        </ButtonRow>
      )}
      {zoneLabel && alerts.length > 0 && (
        <AppText variant="caption" tone="muted">
          {t('common.timesIn', { zone: zoneLabel })}
        </AppText>
      )}
    </View>
  );
};

InboxSummary.propTypes = {
  alerts: PropTypes.arrayOf(PropTypes.object).isRequired,
  childId: PropTypes.string,
};

const styles = StyleSheet.create({
  summary: { paddingHorizontal: space.xs },
  unread: { justifyContent: 'space-between', marginBottom: -space.sm },
  markAll: { paddingHorizontal: 0 },
});

export default InboxSummary;
