import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ScreenIntro } from '../../components/ScreenIntro';
import type { ScreenProps } from '../../config/routes';
import { Screen } from '../../features/screen/Screen';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { SupportLink } from '../../features/support/SupportLink';
import { FactRow } from './FactRow';

const SIGN_IN_TOPIC = { name: 'signIn', icon: 'key' } as const;

const TOPICS_BY_ROLE = {
  buyer: [
    { name: 'buyerContact', icon: 'person' },
    { name: 'addresses', icon: 'location' },
    { name: 'orders', icon: 'receipt' },
    { name: 'ratings', icon: 'star' },
    SIGN_IN_TOPIC,
  ],
  seller: [
    { name: 'sellerProfile', icon: 'person' },
    { name: 'identity', icon: 'id-card' },
    { name: 'position', icon: 'navigate' },
    { name: 'sales', icon: 'receipt' },
    SIGN_IN_TOPIC,
  ],
  reviewer: [{ name: 'reviews', icon: 'id-card' }, SIGN_IN_TOPIC],
} as const;

export function PrivacyScreen({ route }: ScreenProps<'Privacy' | 'SignUpPrivacy'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      <ScreenScroll>
        <ScreenIntro
          artwork="shield"
          tone="info"
          title={t('privacy.summary')}
          message={t('privacy.message')}
        />
        <Card className="gap-4 p-4">
          {TOPICS_BY_ROLE[route.params.role].map(({ name, icon }) => (
            <FactRow
              key={name}
              icon={icon}
              tone="info"
              title={t(`privacy.${name}.title`)}
              message={t(`privacy.${name}.message`)}
            />
          ))}
        </Card>
        <Notice tone="success" icon="shield-checkmark" message={t('privacy.deletion')} />
        <SupportLink />
      </ScreenScroll>
    </Screen>
  );
}
