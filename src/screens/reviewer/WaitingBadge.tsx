import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { useServerNow } from '../../hooks/useServerNow';

const UNIT_TONES = { day: 'error', hour: 'warning', minute: 'info' } as const;

/** How long a submission has waited, in its largest whole unit. */
export function WaitingBadge({ submittedAt }: { submittedAt: string }): ReactNode {
  const { t } = useTranslation();
  const now = dayjs(useServerNow(60_000));
  const unit =
    (['day', 'hour'] as const).find((name) => now.diff(submittedAt, name) > 0) ?? 'minute';
  const count = Math.max(now.diff(submittedAt, unit), 1);

  return <Badge label={t(`reviewer.waiting.${unit}`, { count })} tone={UNIT_TONES[unit]} />;
}
