import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { usePreventRemove } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import SkipForm from './SkipForm.js';
import { childAtom, rideAtom } from '../../../state/atoms/rides.js';
import { colors, layout, radius, space } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';
import { useTimeFormat } from '../../shared/useTimeFormat.js';

const Backdrop = (props) => (
  <BottomSheetBackdrop
    {...props}
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
    accessibilityHint={null}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
  />
);

/** Asks for the optional reason of a skip. Once one is typed, a stray touch cannot close it. */
const SkipSheet = ({ rideId, onClosed }) => {
  const { t } = useTranslation();
  const { day, clock } = useTimeFormat();
  const insets = useSafeAreaInsets();
  const ride = useAtomValue(rideAtom(rideId));
  const child = useAtomValue(childAtom(ride?.childId));
  const form = useForm({ mode: 'onChange', defaultValues: { reason: '' } });
  const { isDirty } = form.formState;

  usePreventRemove(true, onClosed);
  useEffect(() => {
    if (!child) onClosed();
  }, [child, onClosed]);
  if (!child) return null;

  const title = t('calendar.sheet.title', { child: child.firstName });
  return (
    <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={insets.top}
        enablePanDownToClose={!isDirty}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        keyboardBlurBehavior="restore"
        handleComponent={null}
        backgroundComponent={null}
        backdropComponent={(props) => (
          <Backdrop {...props} pressBehavior={isDirty ? 'none' : 'close'} />
        )}
        onClose={onClosed}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" style={styles.sheet}>
          <View style={styles.header}>
            <AppText variant="title" heading={2}>
              {title}
            </AppText>
            <AppText variant="small">
              {t(`common.ride.${ride.direction}`)} · {day(ride.date)} · {clock(ride.scheduledAt)}
            </AppText>
          </View>
          <SkipForm ride={ride} form={form} style={{ paddingBottom: insets.bottom + space.lg }} />
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
};

SkipSheet.propTypes = { rideId: PropTypes.string.isRequired, onClosed: PropTypes.func.isRequired };

const styles = StyleSheet.create({
  sheet: {
    ...layout.column,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  header: { gap: space.xxs, padding: space.lg, backgroundColor: colors.gold },
});

export default SkipSheet;
