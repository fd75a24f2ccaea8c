import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile, type IconTileProps } from '../../components/IconTile';
import { Text } from '../../components/Text';

interface FactRowProps extends IconTileProps {
  title: string;
  message: string;
}

/** A paragraph with a heading, which a screen reader speaks as one element. */
export function FactRow({ icon, tone, title, message }: FactRowProps): ReactNode {
  return (
    <View accessible className="flex-row gap-3">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="bodyStrong">{title}</Text>
        <Text color="textMuted">{message}</Text>
      </View>
    </View>
  );
}
