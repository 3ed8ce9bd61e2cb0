import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import MarkIcon from './MarkIcon.js';
import { undoDecision } from '../../../state/actions/decisions.js';
import { sizes, space } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';
import Button from '../../shared/Button.js';
import { useAnnouncement } from '../../shared/useAnnouncement.js';
import { markOf } from '../rideMarks.js';
import { rideShape } from '../rideShape.js';

const describe = ({ decision, pendingChange, childStatus }, mark, child, t) => {
  const isSkipped = childStatus === 'skipped';
  // The bus goes by what the server has accepted, whatever the parent has tapped since.
  const whatStands = t(isSkipped ? 'calendar.stillSkipped' : 'calendar.stillExpected', {
    child: child.firstName,
  });
  const reason = decision?.reason && t('calendar.reason', { reason: decision.reason });

  switch (mark) {
    case 'scheduled':
      return [t('calendar.expected')];
    case 'cancelled':
      return [t('calendar.mark.cancelled')];
    case 'failed':
      return [t('calendar.mark.failed'), (isSkipped || childStatus === 'expected') && whatStands];
    case 'pending':
      return [
        t(`calendar.pending.${pendingChange}`),
        (pendingChange === 'skipped') !== isSkipped && whatStands,
        reason,
      ];
    default:
      return [t(`calendar.mark.${mark}`), reason, !decision.mine && t('calendar.byOtherGuardian')];
  }
};

/** What has been decided for a ride, and Undo while that can still change. */
const DecisionStatus = ({ ride, child, isOpen }) => {
  const { t } = useTranslation();
  const mark = markOf(ride);
  const [headline, ...details] = describe(ride, mark, child, t).filter(Boolean);
  useAnnouncement(headline);
  if (mark === 'scheduled' && !isOpen) return null;

  return (
    <View style={styles.status}>
      <View style={styles.summary}>
        <MarkIcon mark={mark} size={sizes.icon} />
        <View style={styles.lines}>
          <AppText variant="heading">{headline}</AppText>
          {details.map((detail) => (
            <AppText key={detail} variant="small" tone="muted">
              {detail}
            </AppText>
          ))}
        </View>
      </View>
      {isOpen && ride.decision && (
        <Button kind="text" label={t('calendar.undo')} onPress={() => undoDecision(ride.id)} />
      )}
    </View>
  );
};

DecisionStatus.propTypes = {
  ride: rideShape.isRequired,
  child: PropTypes.shape({ firstName: PropTypes.string }).isRequired,
  isOpen: PropTypes.bool.isRequired,
};

const styles = StyleSheet.create({
  status: {
    minHeight: sizes.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
  },
  summary: { flexGrow: 1, flexBasis: 180, flexDirection: 'row', gap: space.sm },
  lines: { flex: 1 },
});

export default DecisionStatus;
