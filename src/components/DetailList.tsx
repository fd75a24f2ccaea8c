import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** Labels with their values, one pair a row. */
export function DetailList({ rows }: { rows: { label: string; value: string }[] }): ReactNode {
  return (
    <View>
      {rows.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          className={`flex-row gap-4 border-border py-3 ${index > 0 ? 'border-t' : ''}`}
        >
          <Text color="textMuted">{label}</Text>
          <Text selectable variant="bodyStrong" className="min-w-0 flex-1 text-right">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
