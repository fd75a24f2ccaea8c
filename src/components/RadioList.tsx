import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RadioListProps<Value> {
  label: string;
  options: { value: Value; label: string; description?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function RadioList<Value extends string | null>({
  label,
  options,
  value,
  onChange,
}: RadioListProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {options.map((option) => {
        const isSelected = option.value === value;
        const colorClasses = isSelected
          ? 'border-primary bg-primaryContainer'
          : 'border-border bg-surface';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-[52px] flex-row items-center gap-3 rounded-input border px-4 py-2 ${colorClasses}`}
          >
            <View className="flex-1">
              <Text variant="bodyStrong" color={isSelected ? 'onPrimaryContainer' : 'text'}>
                {option.label}
              </Text>
              {option.description !== undefined && (
                <Text variant="caption" color="textMuted">
                  {option.description}
                </Text>
              )}
            </View>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={22}
              color={isSelected ? 'primary' : 'outline'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}
