import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { Screen } from '../../features/screen/Screen';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { SupportLink } from '../../features/support/SupportLink';
import { openLink } from '../../services/links';

const CREDITS = [
  { name: 'geoNames', icon: 'earth', url: 'https://www.geonames.org/about.html' },
  { name: 'ibge', icon: 'map', url: 'https://www.ibge.gov.br' },
  { name: 'poppins', icon: 'text', url: 'https://fonts.google.com/specimen/Poppins' },
  { name: 'ionicons', icon: 'shapes', url: 'https://ionic.io/ionicons' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.about.title')}>
      <ScreenScroll>
        <View className="items-center gap-2 py-4">
          <Artwork name="logo" size={88} />
          <Text variant="display">Botijá</Text>
          <Text color="textMuted" className="-mt-2 text-center">
            {t('auth.tagline')}
          </Text>
          <Badge
            tone="primary"
            label={t('account.about.version', { version: Constants.expoConfig?.version })}
          />
        </View>
        <SectionLabel label={t('account.about.credits')} />
        <Card>
          {CREDITS.map(({ name, icon, url }) => (
            <ListRow
              key={name}
              icon={icon}
              tone="info"
              title={t(`account.about.${name}.title`)}
              subtitle={t(`account.about.${name}.message`)}
              trailing={<Icon name="open-outline" size={18} color="textMuted" />}
              onPress={() => openLink(url)}
            />
          ))}
        </Card>
        <SupportLink />
      </ScreenScroll>
    </Screen>
  );
}
