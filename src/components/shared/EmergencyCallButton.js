import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import Button from './Button.js';
import { useDialer } from './useDialer.js';

/** Red, with a siren and the number itself, so that it cannot be taken for Call dispatch. */
const EmergencyCallButton = ({ number, loud }) => {
  const { t } = useTranslation();
  const fullLabel = t('common.emergencyCall', { number });
  const { dial, fallback } = useDialer(number, fullLabel);
  return (
    <>
      <Button
        kind={loud ? 'danger' : 'dangerOutline'}
        icon="alarm-light"
        label={loud ? fullLabel : t('common.callNumber', { number })}
        accessibilityLabel={fullLabel}
        onPress={dial}
      />
      {fallback}
    </>
  );
};

EmergencyCallButton.propTypes = { number: PropTypes.string.isRequired, loud: PropTypes.bool };

export default EmergencyCallButton;
