import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Defaults to the label's colour. */
  iconColor?: ColorName;
  trailingIcon?: IconName;
  /** When set, the chip is one radio button of a group. */
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  iconColor,
  trailingIcon,
  isSelected,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const color = isSelected ? 'surface' : 'text';
  const colorClasses = isSelected ? 'border-text bg-text' : 'border-border bg-surface';

  // The vertical padding extends the touch target to 44 dp.
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      className="max-w-full shrink py-1"
    >
      <View
        className={`min-h-9 flex-row items-center gap-1.5 rounded-full border px-3 ${colorClasses}`}
      >
        {icon && <Icon name={icon} size={16} color={iconColor ?? color} />}
        <Text variant="captionStrong" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}
