import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { wordUnderTitle } from '../../../../rules/alertWording.js';
import { dismissPinned } from '../../../state/actions/alerts.js';
import { readerAtom } from '../../../state/atoms/session.js';
import { colors, layout, space } from '../../../styles/theme.js';
import AlarmActions from '../../shared/AlarmActions.js';
import AppText from '../../shared/AppText.js';
import ConfirmDialog from '../../shared/ConfirmDialog.js';
import Icon from '../../shared/Icon.js';
import IconButton from '../../shared/IconButton.js';

/** A child who may still be on the bus. It tops Home until a scan resolves it or it is dismissed. */
const PinnedAlarm = ({ ride }) => {
  const { t } = useTranslation();
  const [dismissing, setDismissing] = useState(false);
  const { title, body } = wordUnderTitle(ride.statusEvent, useAtomValue(readerAtom));
  return (
    <View testID="pinned-alarm" role="alert" style={styles.card}>
      <View style={styles.header}>
        <Icon name="alert" size={26} color={colors.inverse} />
        <AppText variant="heading" tone="inverse" heading={2} style={layout.fill}>
          {title}
        </AppText>
        <IconButton
          icon="close"
          label={t('common.dismiss')}
          color={colors.inverse}
          onPress={() => setDismissing(true)}
        />
      </View>
      <View style={styles.body}>
        <AppText>{body}</AppText>
        <AlarmActions rideId={ride.id} />
      </View>
      <ConfirmDialog
        destructive
        visible={dismissing}
        title={t('home.dismissTitle')}
        message={t('home.dismissMessage', { child: ride.statusEvent.facts.child })}
        confirmLabel={t('common.dismiss')}
        onConfirm={() => dismissPinned(ride.id)}
        onCancel={() => setDismissing(false)}
      />
    </View>
  );
};

PinnedAlarm.propTypes = { ride: PropTypes.object.isRequired };

const styles = StyleSheet.create({
  card: { ...layout.card, overflow: 'hidden', borderWidth: 2, borderColor: colors.danger },
  header: {
    ...layout.row,
    gap: space.sm,
    paddingVertical: space.xs,
    paddingLeft: space.md,
    backgroundColor: colors.danger,
  },
  body: { gap: space.md, padding: space.md },
});

export default PinnedAlarm;
