import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Outcome from './Outcome.js';
import { useAttempt } from './useAttempt.js';
import { APPROACH_MINUTES } from '../../../../rules/limits.js';
import { setApproachMinutes } from '../../../state/actions/settings.js';
import { parentAtom } from '../../../state/atoms/session.js';
import { colors, radius, space } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';
import IconButton from '../../shared/IconButton.js';
import { useAnnouncement } from '../../shared/useAnnouncement.js';

/** How long before the bus comes the "approaching" alert is raised. */
const ApproachMinutes = () => {
  const { t } = useTranslation();
  const minutes = useAtomValue(parentAtom)?.approachMinutes;
  const [save, outcome] = useAttempt(setApproachMinutes);
  const value = t('settings.approach.value', { minutes });
  useAnnouncement(value);

  const stepTo = (next, icon, label) => {
    const disabled = next < APPROACH_MINUTES.min || next > APPROACH_MINUTES.max;
    return <IconButton icon={icon} label={label} disabled={disabled} onPress={() => save(next)} />;
  };

  return (
    <>
      <View style={styles.stepper}>
        {stepTo(minutes - 1, 'minus', t('settings.approach.fewer'))}
        <AppText variant="label" style={styles.value}>
          {value}
        </AppText>
        {stepTo(minutes + 1, 'plus', t('settings.approach.more'))}
      </View>
      <Outcome message={outcome === 'failed' ? t('settings.notSaved') : null} />
    </>
  );
};

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.ground,
  },
  value: { flex: 1, paddingVertical: space.xs, textAlign: 'center' },
});

export default ApproachMinutes;
