import { useBottomSheet } from '@gorhom/bottom-sheet';
import PropTypes from 'prop-types';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import CutoffNote from './CutoffNote.js';
import ReasonInput from './ReasonInput';
import { isDecisionOpen } from '../../../../rules/cutoff.js';
import { REASON_MAX_LENGTH, textLength } from '../../../../rules/limits.js';
import { decideRide } from '../../../state/actions/decisions.js';
import { useNow } from '../../../state/clock.js';
import { colors, layout, sizes, space, type } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';
import Button from '../../shared/Button.js';
import ButtonRow from '../../shared/ButtonRow.js';
import LengthCounter from '../../shared/LengthCounter.js';
import { rideShape } from '../rideShape.js';

const RULES = { validate: (reason) => textLength(reason) <= REASON_MAX_LENGTH };

const SkipForm = ({ ride, form, style }) => {
  const { t } = useTranslation();
  const sheet = useBottomSheet();
  const isOpen = isDecisionOpen(ride, useNow());
  const { field, fieldState } = useController({
    control: form.control,
    name: 'reason',
    rules: RULES,
  });

  const close = () => {
    Keyboard.dismiss();
    sheet.forceClose();
  };
  const skip = form.handleSubmit(({ reason }) => {
    decideRide(ride.id, 'skipped', reason);
    close();
  });

  return (
    <View style={[styles.form, style]}>
      <AppText variant="label">{t('calendar.sheet.reason')}</AppText>
      <ReasonInput
        multiline
        aria-label={t('calendar.sheet.reason')}
        aria-invalid={fieldState.invalid}
        value={field.value}
        onChangeText={field.onChange}
        style={[styles.input, fieldState.invalid && styles.tooLong]}
      />
      <LengthCounter length={textLength(field.value)} max={REASON_MAX_LENGTH} />
      {!isOpen && <CutoffNote rideId={ride.id} />}
      <ButtonRow>
        <Button kind="secondary" label={t('common.cancel')} onPress={close} style={styles.button} />
        <Button
          kind="dark"
          label={t('calendar.sheet.submit')}
          disabled={!isOpen || fieldState.invalid}
          onPress={skip}
          style={styles.button}
        />
      </ButtonRow>
    </View>
  );
};

SkipForm.propTypes = {
  ride: rideShape.isRequired,
  form: PropTypes.object.isRequired,
  style: PropTypes.any,
};

const styles = StyleSheet.create({
  form: { gap: space.sm, padding: space.lg },
  input: {
    ...type.body,
    ...layout.field,
    minHeight: 2 * sizes.target,
    maxHeight: 3 * sizes.target,
    paddingVertical: space.md,
    color: colors.text,
    textAlignVertical: 'top',
  },
  tooLong: { borderColor: colors.danger },
  button: { flexGrow: 1, minWidth: '45%' },
});

export default SkipForm;
