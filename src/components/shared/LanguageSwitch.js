import { useAtomValue } from 'jotai';

import ButtonRow from './ButtonRow.js';
import Chip from './Chip.js';
import { LANGUAGES, translator } from '../../../rules/i18n.js';
import { setLanguage } from '../../state/actions/settings.js';
import { languageAtom } from '../../state/atoms/session.js';

/** Each language is named in itself, for the reader who cannot read the one on screen. */
const LanguageSwitch = () => {
  const current = useAtomValue(languageAtom);
  return (
    <ButtonRow>
      {LANGUAGES.map((language) => (
        <Chip
          key={language}
          label={translator(language)('common.languageName')}
          icon={language === current ? 'check' : undefined}
          selected={language === current}
          onPress={() => setLanguage(language)}
        />
      ))}
    </ButtonRow>
  );
};

export default LanguageSwitch;
