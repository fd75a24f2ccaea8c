import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';

export function GasSafetyRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="flame"
      tone="warning"
      title={t('gasSafety.title')}
      subtitle={t('gasSafety.summary')}
      onPress={() => navigation.navigate('GasSafety')}
    />
  );
}
