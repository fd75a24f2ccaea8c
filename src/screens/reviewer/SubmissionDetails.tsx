import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { DetailList } from '../../components/DetailList';
import { Text } from '../../components/Text';
import { ExpandablePhoto } from '../../features/photos/ExpandablePhoto';
import { useFormatters } from '../../i18n/formatters';
import type { Verification } from '../../services/api/schema';
import { formatCpf } from '../../utils/cpf';
import { formatPhone } from '../../utils/phone';
import { joinDetails } from '../../utils/text';

export function SubmissionDetails({ submission }: { submission: Verification }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row gap-3">
        <PhotoCard label={t('reviewer.review.selfie')} path={submission.selfiePath} />
        <PhotoCard label={t('reviewer.review.document')} path={submission.documentPath} />
      </View>
      <Card className="px-4 py-1">
        <EnteredData submission={submission} />
      </Card>
      {/* The server refuses a submission that fails either check. */}
      <View className="flex-row flex-wrap gap-2">
        <Badge label={t('reviewer.review.oneFace')} icon="checkmark" tone="success" />
        <Badge label={t('reviewer.review.validCpf')} icon="checkmark" tone="success" />
      </View>
      <Text variant="caption" color="textMuted">
        {t('reviewer.review.instructions')}
      </Text>
    </>
  );
}

function PhotoCard({ label, path }: { label: string; path: string }): ReactNode {
  return (
    <Card className="flex-1 gap-2 p-2">
      <ExpandablePhoto label={label} path={path} className="h-44 rounded-input" />
      <Text aria-hidden variant="bodyStrong" className="px-1.5">
        {label}
      </Text>
    </Card>
  );
}

function EnteredData({ submission }: { submission: Verification }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const vehicle = joinDetails(t(`common.vehicles.${submission.vehicle}`), submission.vehiclePlate);
  const anpNumber = submission.anpAuthorizationNumber ?? t('reviewer.review.notGiven');

  return (
    <DetailList
      rows={[
        { label: t('reviewer.review.name'), value: submission.name },
        { label: t('reviewer.review.cpf'), value: formatCpf(submission.cpf ?? '') },
        { label: t('reviewer.review.phone'), value: formatPhone(submission.phone) },
        { label: t('reviewer.review.vehicle'), value: vehicle },
        { label: t('reviewer.review.anpNumber'), value: anpNumber },
        { label: t('reviewer.review.sent'), value: formatDateTime(submission.submittedAt) },
      ]}
    />
  );
}
