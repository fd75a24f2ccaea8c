import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useShareSeller } from '../../hooks/useShareSeller';

const CODE_STYLE = { letterSpacing: 4 };

export function ReferralCodeCard({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const { name } = useCurrentUser();
  const shareSeller = useShareSeller();

  return (
    <Card className="flex-row items-center gap-3 p-4">
      <View className="flex-1">
        <SectionLabel label={t('dashboard.referral.title')} />
        <Text selectable variant="headline" style={CODE_STYLE}>
          {code}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('dashboard.referral.hint')}
        </Text>
      </View>
      <IconButton
        icon="share-social"
        variant="primary"
        label={t('dashboard.referral.share')}
        onPress={() => shareSeller(name, code)}
      />
    </Card>
  );
}
