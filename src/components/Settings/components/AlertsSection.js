import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import AlertToggle from './AlertToggle.js';
import Section from './Section.js';
import { PREFERENCE_TYPES } from '../../../../rules/eventTypes.js';
import { refresh } from '../../../state/actions/refresh.js';
import { hasDataAtom, loadStatusAtom } from '../../../state/atoms/connection.js';
import FailedState from '../../shared/FailedState.js';
import LoadingState from '../../shared/LoadingState.js';

/** No toggle shows until its value is known: one that looked off would be believed. */
const AlertsSection = () => {
  const { t } = useTranslation();
  const hasData = useAtomValue(hasDataAtom);
  const hasFailed = useAtomValue(loadStatusAtom) === 'failed';
  return (
    <Section title={t('settings.alerts.title')}>
      {hasData && PREFERENCE_TYPES.map((type) => <AlertToggle key={type} type={type} />)}
      {!hasData && (hasFailed ? <FailedState onRetry={() => refresh()} /> : <LoadingState />)}
    </Section>
  );
};

export default AlertsSection;
