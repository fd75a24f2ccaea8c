import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { openLink } from '../../services/links';

const COUNTRY_CODE = '55';

/** `phone` is the area code and number, digits only. Renders nothing while it is not shared. */
export function ContactButtons({ phone }: { phone: string | null }): ReactNode {
  const { t } = useTranslation();
  if (!phone) return null;

  return (
    <View className="flex-row gap-2">
      <IconButton
        icon="logo-whatsapp"
        label={t('tracking.contact.whatsApp')}
        variant="success"
        onPress={() => openLink(`https://wa.me/${COUNTRY_CODE}${phone}`)}
      />
      <IconButton
        icon="call"
        label={t('tracking.contact.call')}
        variant="info"
        onPress={() => callPhone(phone)}
      />
    </View>
  );
}

export function callPhone(phone: string): void {
  openLink(`tel:+${COUNTRY_CODE}${phone}`);
}
