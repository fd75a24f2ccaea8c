import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';

const TERMS = [
  { name: 'fee', icon: 'pie-chart', tone: 'success' },
  { name: 'dueDate', icon: 'calendar', tone: 'info' },
  { name: 'overdueBlock', icon: 'lock-closed', tone: 'warning' },
] as const;

/** The platform's fee, its due date and the overdue block. */
export function FeeTerms(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      {TERMS.map(({ name, ...tile }) => (
        <ListRow
          key={name}
          {...tile}
          title={t(`billing.terms.${name}.title`)}
          subtitle={t(`billing.terms.${name}.message`)}
        />
      ))}
    </View>
  );
}
