import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Touchable } from './Touchable';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface ActionCardProps {
  /** The first row. It names the card for a screen reader. */
  header: ReactNode;
  onPress: () => void;
  /** Tells a screen reader what `onPress` does. */
  accessibilityHint?: string;
  className?: string;
  isHighlighted?: boolean;
  children: ReactNode;
}

/**
 * A pressable card that holds buttons of its own. A screen reader cannot reach a button inside
 * another, so the whole card receives touches while only its header has the button role.
 */
export function ActionCard({
  header,
  onPress,
  accessibilityHint,
  children,
  ...cardProps
}: ActionCardProps): ReactNode {
  return (
    <Touchable accessible={false} role={undefined} tabIndex={-1} onPress={onPress}>
      <Card {...cardProps}>
        <View
          accessible
          role="button"
          accessibilityHint={accessibilityHint}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={onPress}
          className="flex-row items-center gap-2.5"
        >
          {header}
        </View>
        {children}
      </Card>
    </Touchable>
  );
}
