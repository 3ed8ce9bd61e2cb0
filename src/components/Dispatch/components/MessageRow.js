import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Bubble from './Bubble.js';
import DeliveryLine from './DeliveryLine.js';
import UnsentActions from './UnsentActions.js';
import { dateIn } from '../../../../rules/time.js';
import { space } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';
import EmergencyNotice from '../../shared/EmergencyNotice.js';
import { useTimeFormat } from '../../shared/useTimeFormat.js';
import { messageShape } from '../messageShape.js';

/** One message with its day heading, its state and, if it was not sent, what to do about it. */
const MessageRow = ({ message, earlier, later }) => {
  const { t } = useTranslation();
  const { day, clock, reader } = useTimeFormat();
  const date = dateIn(message.sentAt, reader.timezone);
  const startsDay = !earlier || dateIn(earlier.sentAt, reader.timezone) !== date;
  const isMine = message.sender === 'parent';
  const hasFailed = message.status === 'failed';

  return (
    <View style={styles.row}>
      {startsDay && (
        <AppText variant="caption" tone="muted" heading={2} style={styles.day}>
          {day(date)}
        </AppText>
      )}
      <View testID="message" style={[styles.message, isMine ? styles.mine : styles.theirs]}>
        <Bubble message={message} />
        {isMine ? (
          <DeliveryLine message={message} />
        ) : (
          <AppText variant="caption" tone="muted" style={styles.signature}>
            {t('dispatch.title')} · {clock(message.sentAt)}
          </AppText>
        )}
        {hasFailed && <UnsentActions message={message} />}
      </View>
      {hasFailed && later?.status !== 'failed' && <EmergencyNotice numberAsText />}
    </View>
  );
};

MessageRow.propTypes = {
  message: messageShape.isRequired,
  earlier: messageShape,
  later: messageShape,
};

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingTop: space.md },
  day: { textAlign: 'center', fontWeight: '600', paddingBottom: space.xs },
  message: { gap: space.xs },
  mine: { alignItems: 'flex-end' },
  theirs: { alignItems: 'flex-start' },
  signature: { paddingHorizontal: space.xs },
});

export default memo(MessageRow);
