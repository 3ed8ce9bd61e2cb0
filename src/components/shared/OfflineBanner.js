import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';
import { useTimeFormat } from './useTimeFormat.js';
import { refresh } from '../../state/actions/refresh.js';
import { lastHeardAtom, offlineAtom } from '../../state/atoms/connection.js';
import { phaseAtom } from '../../state/atoms/session.js';
import { colors, radius, space } from '../../styles/theme.js';

/** Says that what is on screen may be old, and how old. */
const OfflineBanner = ({ style }) => {
  const { t } = useTranslation();
  const { moment } = useTimeFormat();
  const offline = useAtomValue(offlineAtom);
  const lastHeard = useAtomValue(lastHeardAtom);
  const ready = useAtomValue(phaseAtom) === 'ready';
  if (!offline || !ready) return null;

  return (
    <View role="status" aria-live="polite" style={[styles.banner, style]}>
      <Icon name="cloud-off-outline" size={20} color={colors.inverse} />
      <View style={styles.words}>
        <AppText variant="label" tone="inverse">
          {t('common.offline')}
        </AppText>
        {lastHeard !== null && (
          <AppText variant="small" tone="inverse" style={styles.age}>
            {t('common.lastHeard', { time: moment(lastHeard) })}
          </AppText>
        )}
      </View>
      <IconButton
        icon="refresh"
        label={t('common.reconnect')}
        color={colors.inverse}
        onPress={() => refresh()}
      />
    </View>
  );
};

OfflineBanner.propTypes = { style: PropTypes.any };

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.text,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
    paddingVertical: space.xs,
  },
  age: { flexShrink: 1 },
});

export default OfflineBanner;
