import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AlertAvatar from './AlertAvatar.js';
import { wordUnderTitle } from '../../../../rules/alertWording.js';
import { isAlarm } from '../../../../rules/eventTypes.js';
import { dateIn, formatClock } from '../../../../rules/time.js';
import { markAlertRead } from '../../../state/actions/alerts.js';
import { rideAtom } from '../../../state/atoms/rides.js';
import { colors, layout, radius, space, tones } from '../../../styles/theme.js';
import AlarmActions from '../../shared/AlarmActions.js';
import AppText from '../../shared/AppText.js';
import CardButton from '../../shared/CardButton';
import IconButton from '../../shared/IconButton.js';
import TimelineRow from '../../shared/TimelineRow.js';
import { toneOfEvent, withdrawalKey } from '../../shared/eventLook.js';
import { useOpenRide } from '../../shared/useOpenRide.js';
import { useTimeFormat } from '../../shared/useTimeFormat.js';

const STATUSES_THAT_RESOLVE = {
  boarding_missing: ['on_board', 'drop_off_missing', 'dropped_off'],
  drop_off_missing: ['dropped_off'],
};

const AlertRow = ({ alert }) => {
  const { t } = useTranslation();
  const { day, reader } = useTimeFormat();
  const openRide = useOpenRide();
  const ride = useAtomValue(rideAtom(alert.rideId));

  const { title, body } = wordUnderTitle(alert, reader);
  const date = dateIn(alert.at, reader.timezone);
  const clock = formatClock(alert.at, reader);
  const time = date === dateIn(alert.createdAt, reader.timezone) ? clock : `${day(date)}, ${clock}`;
  const showsTime = !body.includes(time);
  const isUnread = !alert.readAt;
  const isLiveAlarm = isAlarm(alert) && !alert.voided;
  const isResolved = isLiveAlarm && STATUSES_THAT_RESOLVE[alert.type].includes(ride?.childStatus);
  const withdrawal = alert.voided ? t(withdrawalKey(alert)) : null;
  const spoken = [
    isUnread && t('inbox.unread'),
    withdrawal,
    showsTime ? `${title}, ${time}.` : `${title}.`,
    body,
    isResolved && t('inbox.resolved'),
  ];

  const markRead = () => isUnread && markAlertRead(alert.id);
  const open = () => {
    markRead();
    if (alert.rideId) openRide({ id: alert.rideId });
  };

  return (
    <View testID="alert" style={[styles.card, isUnread ? styles.unread : styles.read]}>
      <CardButton sentence={spoken.filter(Boolean).join(' ')} onPress={open} style={styles.row}>
        <TimelineRow
          color={tones[isResolved ? 'neutral' : toneOfEvent(alert)].color}
          leading={<AlertAvatar alert={alert} />}
          title={title}
          detail={body}
          struck={withdrawal}>
          {isResolved && (
            <AppText variant="caption" tone="success">
              {t('inbox.resolved')}
            </AppText>
          )}
          {showsTime && (
            <AppText variant="caption" tone="muted">
              {time}
            </AppText>
          )}
        </TimelineRow>
      </CardButton>
      {isUnread && (
        <IconButton
          icon="circle-medium"
          color={colors.info}
          label={t('inbox.markRead', { title })}
          onPress={markRead}
          style={styles.dot}
        />
      )}
      {isLiveAlarm && !isResolved && (
        <AlarmActions rideId={alert.rideId ?? undefined} style={styles.actions} />
      )}
    </View>
  );
};

AlertRow.propTypes = { alert: PropTypes.object.isRequired };

const styles = StyleSheet.create({
  card: { marginBottom: space.sm, borderWidth: 1, borderRadius: radius.md },
  unread: { ...layout.card, borderRadius: radius.md, borderColor: colors.surface },
  read: { borderColor: colors.divider },
  row: { padding: space.md, paddingRight: space.xxl },
  dot: { position: 'absolute', top: 0, right: 0 },
  actions: { padding: space.md, paddingTop: 0 },
});

export default memo(AlertRow);
