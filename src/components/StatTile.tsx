import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A value above its label. Tiles in a row share its width. */
export function StatTile({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <View accessible className="flex-1 rounded-button bg-surfaceVariant py-3 pl-3 pr-1.5">
      <Text variant="amount">{value}</Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </View>
  );
}
