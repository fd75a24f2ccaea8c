import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/Button';
import { buildSupportUrl } from '../../features/support/SupportLink';
import { usePublicConfig } from '../../hooks/queries/publicConfig';
import { openLink } from '../../services/links';

/** Renders nothing when the operator has configured no contact. */
export function SupportButton(props: Pick<ButtonProps, 'variant' | 'size'>): ReactNode {
  const { t } = useTranslation();
  const contact = usePublicConfig().data?.supportContact;
  if (!contact) return null;

  return (
    <Button
      label={t('common.support.action')}
      onPress={() => openLink(buildSupportUrl(contact))}
      {...props}
    />
  );
}
