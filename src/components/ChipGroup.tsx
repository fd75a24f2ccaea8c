import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A form's labelled radio group of Chips. */
export function ChipGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="gap-0.5">
      <Text aria-hidden variant="captionStrong">
        {label}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">{children}</View>
    </View>
  );
}
