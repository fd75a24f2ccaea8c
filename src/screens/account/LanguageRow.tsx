import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { useLocale } from '../../i18n/formatters';
import { getDeviceLocale } from '../../i18n/i18n';
import { usePreferencesStore } from '../../stores/preferences';

// Never translated, so a user can find their language from any other.
const LANGUAGE_NAMES = { 'pt-BR': 'Português (Brasil)', en: 'English' };

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const isFocused = useIsFocused();
  const language = usePreferencesStore((state) => state.language);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="language"
        tone="success"
        title={t('account.language.title')}
        subtitle={LANGUAGE_NAMES[locale]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && isFocused && (
        <OptionSheet
          label={t('account.language.title')}
          options={[
            {
              value: 'system',
              label: t('account.language.system'),
              description: LANGUAGE_NAMES[getDeviceLocale()],
            },
            { value: 'pt-BR', label: LANGUAGE_NAMES['pt-BR'] },
            { value: 'en', label: LANGUAGE_NAMES.en },
          ]}
          value={language}
          onChange={(value) => usePreferencesStore.setState({ language: value })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
