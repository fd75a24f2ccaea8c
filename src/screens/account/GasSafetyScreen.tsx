import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScreenIntro } from '../../components/ScreenIntro';
import { SectionLabel } from '../../components/SectionLabel';
import { Screen } from '../../features/screen/Screen';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { SupportLink } from '../../features/support/SupportLink';
import { openLink } from '../../services/links';
import { FactRow } from './FactRow';

const FIRE_BRIGADE_URL = 'tel:193';

const LEAK_STEPS = [
  { name: 'avoidSparks', icon: 'flash-off' },
  { name: 'closeValve', icon: 'stop-circle' },
  { name: 'ventilate', icon: 'grid' },
  { name: 'leave', icon: 'walk' },
] as const;

const PREVENTION_TIPS = [
  { name: 'checkSeal', icon: 'ribbon' },
  { name: 'testWithSoap', icon: 'water' },
  { name: 'replaceHose', icon: 'calendar' },
  { name: 'storeUpright', icon: 'home' },
] as const;

export function GasSafetyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('gasSafety.title')}>
      <ScreenScroll
        footer={
          <Button
            label={t('gasSafety.call')}
            variant="destructive"
            icon="call"
            onPress={() => openLink(FIRE_BRIGADE_URL)}
          />
        }
      >
        <ScreenIntro
          artwork="gasCylinder"
          tone="warning"
          title={t('gasSafety.heading')}
          message={t('gasSafety.message')}
        />
        <Card className="gap-4 p-4">
          {LEAK_STEPS.map(({ name, icon }) => (
            <FactRow
              key={name}
              icon={icon}
              tone="error"
              title={t(`gasSafety.${name}.title`)}
              message={t(`gasSafety.${name}.message`)}
            />
          ))}
        </Card>
        <SectionLabel label={t('gasSafety.prevention')} className="pt-2" />
        <Card className="gap-4 p-4">
          {PREVENTION_TIPS.map(({ name, icon }) => (
            <FactRow
              key={name}
              icon={icon}
              tone="success"
              title={t(`gasSafety.${name}.title`)}
              message={t(`gasSafety.${name}.message`)}
            />
          ))}
        </Card>
        <SupportLink />
      </ScreenScroll>
    </Screen>
  );
}
