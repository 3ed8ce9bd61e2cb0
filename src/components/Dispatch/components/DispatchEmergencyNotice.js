import { useAtomValue } from 'jotai';

import { providerAtom } from '../../../state/atoms/session.js';
import EmergencyNotice from '../../shared/EmergencyNotice.js';

/** With calling off, this screen shows no call button at all: the number stands as text. */
const DispatchEmergencyNotice = (props) => {
  const provider = useAtomValue(providerAtom);
  return <EmergencyNotice numberAsText={!provider?.callingEnabled} {...props} />;
};

export default DispatchEmergencyNotice;
