import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useShouldStackRow } from '../theme/screenSize';
import { Artwork, type ArtworkName } from './Artwork';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionTilesProps<Value> {
  label: string;
  options: ({ value: Value; label: string } & ({ icon: IconName } | { artwork: ArtworkName }))[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of radio buttons. On a narrow screen each label is under its icon. */
export function OptionTiles<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionTilesProps<Value>): ReactNode {
  const isStacked = useShouldStackRow();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row gap-2">
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimaryContainer' : 'text';
        const colorClasses = isSelected
          ? 'border-primary bg-primaryContainer'
          : 'border-border bg-surface';
        const layoutClasses =
          'icon' in option && !isStacked ? 'flex-row flex-wrap content-center' : 'basis-0';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-12 min-w-[28%] shrink grow items-center justify-center gap-x-1.5 rounded-input border px-1 py-1.5 ${layoutClasses} ${colorClasses}`}
          >
            {'icon' in option ? (
              <Icon name={option.icon} size={18} color={color} />
            ) : (
              <Artwork name={option.artwork} size={60} />
            )}
            <Text variant="bodyStrong" color={color}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
