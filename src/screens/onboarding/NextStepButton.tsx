import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useCatalog } from '../../hooks/queries/catalog';
import { useOpenTab } from '../../hooks/useOpenTab';
import type { VerificationStatus } from '../../services/api/schema';

/** Leads to the first thing that the seller still lacks: a submission, a catalog, or being online. */
export function NextStepButton({ verification }: { verification: VerificationStatus }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { data: catalog = [] } = useCatalog();

  if (verification === 'draft' || verification === 'rejected') {
    return (
      <Button
        label={t(`onboarding.status.${verification}.action`)}
        onPress={() => navigation.navigate('Onboarding', undefined, { pop: true })}
      />
    );
  }

  const tabName = catalog.length > 0 ? 'Today' : 'Catalog';
  return (
    <Button label={t(`onboarding.status.openTab.${tabName}`)} onPress={() => openTab(tabName)} />
  );
}
