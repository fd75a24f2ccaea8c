import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { OptionTiles } from '../../components/OptionTiles';
import { SectionLabel } from '../../components/SectionLabel';
import { usePreferencesStore } from '../../stores/preferences';

export function ThemeCard(): ReactNode {
  const { t } = useTranslation();
  const theme = usePreferencesStore((state) => state.theme);
  return (
    <Card>
      <SectionLabel label={t('account.theme.title')} />
      <OptionTiles
        label={t('account.theme.title')}
        options={[
          { value: 'system', label: t('account.theme.system'), icon: 'phone-portrait-outline' },
          { value: 'light', label: t('account.theme.light'), icon: 'sunny-outline' },
          { value: 'dark', label: t('account.theme.dark'), icon: 'moon-outline' },
        ]}
        value={theme}
        onChange={(value) => usePreferencesStore.setState({ theme: value })}
      />
    </Card>
  );
}
