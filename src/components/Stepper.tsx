import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const STEP_VARIANTS = {
  plain: { classes: 'bg-surface', color: 'text' },
  primary: { classes: 'bg-primary', color: 'onPrimary' },
  disabled: { classes: 'bg-surface', color: 'outline' },
} as const;

interface StepperProps {
  /** What is counted, for the buttons' accessibility labels. */
  name: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** Turns the minus button into a remove button at `min`. */
  onRemove?: () => void;
  isDisabled?: boolean;
}

export function Stepper({
  name,
  value,
  min,
  max,
  onChange,
  onRemove,
  isDisabled = false,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center rounded-full bg-surfaceVariant">
      {onRemove && value <= min ? (
        <StepButton
          icon="trash-outline"
          label={t('common.remove', { name })}
          variant={isDisabled ? 'disabled' : 'plain'}
          onPress={onRemove}
        />
      ) : (
        <StepButton
          icon="remove"
          label={t('common.decrease', { name })}
          variant={isDisabled || value <= min ? 'disabled' : 'plain'}
          onPress={() => onChange(value - 1)}
        />
      )}
      <Text aria-live="polite" variant="bodyStrong" className="min-w-5 text-center">
        {value}
      </Text>
      <StepButton
        icon="add"
        label={t('common.increase', { name })}
        variant={isDisabled || value >= max ? 'disabled' : 'primary'}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

interface StepButtonProps {
  icon: IconName;
  label: string;
  variant: keyof typeof STEP_VARIANTS;
  onPress: () => void;
}

function StepButton({ icon, label, variant, onPress }: StepButtonProps): ReactNode {
  const { classes, color } = STEP_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={variant === 'disabled'}
      onPress={onPress}
      className="p-1"
    >
      <View className={`h-9 w-9 items-center justify-center rounded-full ${classes}`}>
        <Icon name={icon} size={18} color={color} />
      </View>
    </Touchable>
  );
}
