import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { childrenAtom } from '../../../state/atoms/rides.js';
import ChildBadge from '../../shared/ChildBadge.js';
import Chip from '../../shared/Chip.js';

const ChildFilter = ({ chosenId, onChoose }) => {
  const { t } = useTranslation();
  const children = useAtomValue(childrenAtom);
  return (
    <>
      <Chip
        icon="account-multiple"
        label={t('inbox.everyone')}
        selected={!chosenId}
        onPress={() => onChoose(null)}
      />
      {children.map((child) => (
        <Chip
          key={child.id}
          label={child.firstName}
          leading={<ChildBadge child={child} size={24} />}
          selected={child.id === chosenId}
          onPress={() => onChoose(child.id)}
        />
      ))}
    </>
  );
};

ChildFilter.propTypes = { chosenId: PropTypes.string, onChoose: PropTypes.func.isRequired };

export default ChildFilter;
