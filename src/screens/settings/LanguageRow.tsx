import Languages from 'lucide-react-native/icons/languages';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { type Language, LANGUAGES } from '../../domain/language';

interface LanguageRowProps {
  language: Language | null;
  onChange: (language: Language | null) => void;
}

export function LanguageRow({
  language: selectedLanguage,
  onChange,
}: LanguageRowProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);

  function getLanguageName(language: Language | null): string {
    return t(`settings.language.names.${language ?? 'system'}`);
  }

  return (
    <>
      <ListRow
        icon={Languages}
        tone="neutral"
        title={t('settings.language.title')}
        value={getLanguageName(selectedLanguage)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet
          title={t('settings.language.title')}
          subtitle={t('settings.language.subtitle')}
          options={[null, ...LANGUAGES].map((language) => ({
            icon: language === null ? Smartphone : Languages,
            tone: 'neutral',
            title: getLanguageName(language),
            isSelected: language === selectedLanguage,
            onPress: () => onChange(language),
          }))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
