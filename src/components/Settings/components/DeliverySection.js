import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import SavedSwitchRow from './SavedSwitchRow.js';
import Section from './Section.js';
import TestAlertRow from './TestAlertRow.js';
import { formatPhone } from '../../../../rules/phoneNumber.js';
import { setTextAlerts } from '../../../state/actions/settings.js';
import { parentAtom, providerAtom } from '../../../state/atoms/session.js';
import { space } from '../../../styles/theme.js';
import AppText from '../../shared/AppText.js';

/** What reaches a phone in a pocket, and a way to try it. */
const DeliverySection = () => {
  const { t } = useTranslation();
  const parent = useAtomValue(parentAtom);
  const provider = useAtomValue(providerAtom);
  if (!parent || !provider) return null;

  const textsOffered = provider.textAlertsEnabled;
  const textsOn = textsOffered && parent.textAlerts;
  const whenOffered = textsOn ? t('settings.delivery.textsOn') : t('settings.delivery.textsOff');
  return (
    <Section title={t('settings.delivery.title')}>
      <AppText style={styles.line}>
        {textsOffered ? whenOffered : t('settings.delivery.textsNotOffered')}
      </AppText>
      {textsOffered && (
        <SavedSwitchRow
          title={t('settings.texts.title')}
          description={t('settings.texts.description', { phone: formatPhone(parent.phone) })}
          value={textsOn}
          save={setTextAlerts}
        />
      )}
      <TestAlertRow textsOn={textsOn} />
    </Section>
  );
};

const styles = StyleSheet.create({ line: { paddingVertical: space.md } });

export default DeliverySection;
