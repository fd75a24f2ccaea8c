import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import type { IconTileProps } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import type { VerificationStatus } from '../../services/api/schema';

const TILES = {
  enterDetails: { icon: 'person', tone: 'primary' },
  checkDetails: { icon: 'person', tone: 'primary' },
  takeSelfie: { icon: 'happy', tone: 'warning' },
  photographDocument: { icon: 'id-card', tone: 'info' },
  detailsSent: { icon: 'checkmark-circle', tone: 'success' },
  photosSent: { icon: 'checkmark-circle', tone: 'success' },
  awaitReview: { icon: 'time', tone: 'warning' },
  startSelling: { icon: 'power', tone: 'neutral' },
  addItems: { icon: 'pricetags', tone: 'primary' },
  goOnline: { icon: 'power', tone: 'success' },
} satisfies Record<string, IconTileProps>;

const CHECKLISTS: Record<VerificationStatus, (keyof typeof TILES)[]> = {
  draft: ['enterDetails', 'takeSelfie', 'photographDocument'],
  pending_review: ['detailsSent', 'photosSent', 'awaitReview', 'startSelling'],
  approved: ['addItems', 'goOnline'],
  rejected: ['checkDetails', 'takeSelfie', 'photographDocument'],
};

export function VerificationChecklist({
  verification,
}: {
  verification: VerificationStatus;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionLabel label={t(`onboarding.status.${verification}.checklistTitle`)} />
      {CHECKLISTS[verification].map((name) => (
        <ListRow
          key={name}
          {...TILES[name]}
          title={t(`onboarding.checklist.${name}.title`)}
          subtitle={t(`onboarding.checklist.${name}.message`)}
        />
      ))}
    </Card>
  );
}
