import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import Button from './Button.js';
import { useDialer } from './useDialer.js';
import { providerAtom } from '../../state/atoms/session.js';

/** Nothing while the provider has calling off. */
const CallDispatchButton = ({ kind = 'primary', style }) => {
  const { t } = useTranslation();
  const provider = useAtomValue(providerAtom);
  const label = t('common.callDispatch');
  const { dial, fallback } = useDialer(provider?.dispatchPhone, label);
  if (!provider?.callingEnabled) return null;
  return (
    <>
      <Button kind={kind} icon="phone" label={label} onPress={dial} style={style} />
      {fallback}
    </>
  );
};

CallDispatchButton.propTypes = { kind: Button.propTypes.kind, style: PropTypes.any };

export default CallDispatchButton;
