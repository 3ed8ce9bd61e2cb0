import PropTypes from 'prop-types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, layout, radius, shadows, space } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';
import IconButton from '../../shared/IconButton.js';
import bundle from '../tiles.json';

/** What floats just above the sheet: the tiles' credit and the recentre button. */
const MapControls = ({ bottom, onRecentre }) => {
  const { t } = useTranslation();
  return (
    <View style={[styles.controls, { bottom }]}>
      {bundle.credit && (
        <AppText variant="caption" tone="muted" style={styles.credit}>
          {bundle.credit}
        </AppText>
      )}
      <IconButton
        icon="crosshairs-gps"
        label={t('map.recentre')}
        onPress={onRecentre}
        style={styles.recentre}
      />
    </View>
  );
};

MapControls.propTypes = { bottom: PropTypes.number.isRequired, onRecentre: PropTypes.func };

const styles = StyleSheet.create({
  controls: {
    ...layout.column,
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    padding: space.md,
    pointerEvents: 'box-none',
  },
  credit: {
    flexShrink: 1,
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    backgroundColor: colors.surface,
  },
  recentre: {
    ...shadows.raised,
    width: 52,
    height: 52,
    marginLeft: 'auto',
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
});

export default memo(MapControls);
