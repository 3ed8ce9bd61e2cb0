import { useTranslation } from 'react-i18next';

import AlertsSection from './components/AlertsSection.js';
import BiometricsRow from './components/BiometricsRow.js';
import DeliverySection from './components/DeliverySection.js';
import ExportRow from './components/ExportRow.js';
import HelpSection from './components/HelpSection.js';
import LanguageRow from './components/LanguageRow.js';
import Section from './components/Section.js';
import SignOutRow from './components/SignOutRow.js';
import PermissionBanner from '../Home/components/PermissionBanner.js';
import Screen from '../shared/Screen.js';

const SettingsScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')} scroll>
      <PermissionBanner />
      <DeliverySection />
      <AlertsSection />
      <Section title={t('settings.phone')}>
        <LanguageRow />
        <BiometricsRow />
      </Section>
      <HelpSection />
      <Section title={t('settings.account')}>
        <ExportRow />
        <SignOutRow />
      </Section>
    </Screen>
  );
};

export default SettingsScreen;
