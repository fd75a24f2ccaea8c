import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { buildSupportUrl } from '../../features/support/SupportLink';
import { useAddresses } from '../../hooks/queries/addresses';
import { usePublicConfig } from '../../hooks/queries/publicConfig';
import { useSellerProfile } from '../../hooks/queries/sellerProfile';
import { openLink } from '../../services/links';

export function AddressesRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: addresses } = useAddresses();
  return (
    <ListRow
      icon="location"
      tone="primary"
      title={t('account.addresses.title')}
      subtitle={addresses && t('account.addresses.saved', { count: addresses.length })}
      onPress={() => navigation.navigate('Addresses')}
    />
  );
}

export function VerificationRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: profile } = useSellerProfile();
  return (
    <ListRow
      icon="id-card"
      tone="primary"
      title={t('onboarding.status.title')}
      subtitle={profile && t(`account.verification.${profile.verification}`)}
      onPress={() => navigation.navigate('VerificationStatus')}
    />
  );
}

/** Renders nothing when the operator has configured no contact. */
export function SupportRow(): ReactNode {
  const { t } = useTranslation();
  const contact = usePublicConfig().data?.supportContact;
  if (!contact) return null;

  return (
    <ListRow
      icon="chatbubble-ellipses"
      tone="success"
      title={t('common.support.action')}
      subtitle={contact}
      onPress={() => openLink(buildSupportUrl(contact))}
    />
  );
}
