import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import ActionRow from './ActionRow.js';
import Section from './Section.js';
import { providerAtom } from '../../../state/atoms/session.js';

const HelpSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const provider = useAtomValue(providerAtom);
  return (
    <Section title={t('settings.help')}>
      <ActionRow
        title={t('settings.dispatch')}
        description={provider?.name}
        onPress={() => navigation.navigate('Dispatch')}
      />
      <ActionRow
        title={t('settings.notice.title')}
        description={t('settings.notice.description')}
        onPress={() => navigation.navigate('Notice')}
      />
    </Section>
  );
};

export default HelpSection;
