import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MINUTE, SECOND } from '../../../../rules/durations.js';
import { threadAtom } from '../../../state/atoms/messages.js';
import { todayRidesAtom } from '../../../state/atoms/rides.js';
import { providerAtom } from '../../../state/atoms/session.js';
import { useNow } from '../../../state/clock.js';
import { space } from '../../../styles/theme.js';
import Banner from '../../shared/Banner.js';
import CallDispatchButton from '../../shared/CallDispatchButton.js';

const OVERDUE_MINUTES = 10;

/** While a ride is under way, says that a message has gone unread for too long and offers Call. */
const OverdueNote = () => {
  const { t } = useTranslation();
  const thread = useAtomValue(threadAtom);
  const rides = useAtomValue(todayRidesAtom);
  const provider = useAtomValue(providerAtom);
  const now = useNow(5 * SECOND);

  const isOverdue = ({ delivery, sentAt }) =>
    delivery === 'sent' && now - new Date(sentAt) >= OVERDUE_MINUTES * MINUTE;
  if (!rides.some(({ state }) => state === 'active') || !thread.some(isOverdue)) return null;

  return (
    <Banner
      tone="warning"
      icon="clock-alert-outline"
      message={t('dispatch.thread.overdue', { minutes: OVERDUE_MINUTES })}
      style={styles.note}>
      {provider?.callingEnabled ? <CallDispatchButton kind="dark" /> : null}
    </Banner>
  );
};

const styles = StyleSheet.create({ note: { marginTop: space.md } });

export default OverdueNote;
