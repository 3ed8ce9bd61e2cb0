import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import Outcome from './Outcome.js';
import SwitchRow from './SwitchRow.js';
import { useAttempt } from './useAttempt.js';

/** A switch that the server keeps. It says so when a change did not get there. */
const SavedSwitchRow = ({ save, ...row }) => {
  const { t } = useTranslation();
  const [attempt, outcome] = useAttempt(save);
  return (
    <>
      <SwitchRow {...row} onChange={attempt} />
      <Outcome message={outcome === 'failed' ? t('settings.notSaved') : null} />
    </>
  );
};

SavedSwitchRow.propTypes = { save: PropTypes.func.isRequired };

export default SavedSwitchRow;
