import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { usePublicConfig } from '../../hooks/queries/publicConfig';
import { openLink } from '../../services/links';

/** The operator's contact is a link, an email address or a phone number. */
export function buildSupportUrl(contact: string): string {
  if (/^https?:/i.test(contact)) return contact;
  return contact.includes('@') ? `mailto:${contact}` : `tel:${contact.replace(/[^\d+]/g, '')}`;
}

/** Renders nothing when the operator has configured no contact. */
export function SupportLink(): ReactNode {
  const { t } = useTranslation();
  const contact = usePublicConfig().data?.supportContact;
  if (!contact) return null;

  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-1">
      <Text color="textMuted">{t('common.support.prompt')}</Text>
      <TextButton
        label={t('common.support.action')}
        onPress={() => openLink(buildSupportUrl(contact))}
      />
    </View>
  );
}
