import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';

export function RatePromptCard({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card>
      <ListRow
        icon="star"
        tone="warning"
        title={t('orders.detail.ratePrompt')}
        trailing={
          <Button
            size="small"
            label={t('orders.detail.rate')}
            onPress={() => navigation.navigate('Rating', { orderId })}
          />
        }
      />
    </Card>
  );
}
