import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';

import { childAtom } from '../../../state/atoms/rides.js';
import AppBadge from '../../shared/AppBadge.js';
import ChildBadge from '../../shared/ChildBadge.js';

/** The child that an alert is about. A test alert is about none. */
const AlertAvatar = ({ alert }) => {
  const child = useAtomValue(childAtom(alert.childId));
  return child ? <ChildBadge child={child} /> : <AppBadge />;
};

AlertAvatar.propTypes = { alert: PropTypes.object.isRequired };

export default AlertAvatar;
