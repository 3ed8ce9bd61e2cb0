import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import ApproachMinutes from './ApproachMinutes.js';
import SavedSwitchRow from './SavedSwitchRow.js';
import { setPreference } from '../../../state/actions/settings.js';
import { preferencesAtom } from '../../../state/atoms/alerts.js';

const AlertToggle = ({ type }) => {
  const { t } = useTranslation();
  const enabled = useAtomValue(preferencesAtom)[type];
  return (
    <>
      <SavedSwitchRow
        title={t(`settings.alerts.${type}.title`)}
        description={t(`settings.alerts.${type}.description`)}
        value={enabled}
        save={(value) => setPreference(type, value)}
      />
      {type === 'approaching' && enabled && <ApproachMinutes />}
    </>
  );
};

AlertToggle.propTypes = { type: PropTypes.string.isRequired };

export default AlertToggle;
