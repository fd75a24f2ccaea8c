import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import type { User } from '../../services/api/schema';

export function ProfileCard({ user, onEdit }: { user: User; onEdit?: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="flex-row items-center gap-3 p-4">
      <Avatar name={user.name} isLarge />
      <View className="flex-1">
        <Text variant="title" numberOfLines={2}>
          {user.name}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {user.email}
        </Text>
      </View>
      {onEdit && (
        <IconButton
          icon="create-outline"
          label={t('account.profile.title')}
          variant="neutral"
          onPress={onEdit}
        />
      )}
    </Card>
  );
}
