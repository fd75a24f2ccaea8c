import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { SignUpInput } from '../../services/api/schema';

const OPTIONS = [
  { role: 'buyer', artwork: 'gasCylinder' },
  { role: 'seller', artwork: 'scooter' },
] as const;

interface RolePickerProps {
  value: SignUpInput['role'];
  onChange: (role: SignUpInput['role']) => void;
}

export function RolePicker({ value, onChange }: RolePickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('auth.signUp.role')} className="flex-row gap-2">
      {OPTIONS.map(({ role, artwork }) => {
        const isSelected = role === value;
        return (
          <Touchable
            key={role}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(role)}
            className={`flex-1 items-center rounded-input border px-1 py-2.5 ${isSelected ? 'border-primary bg-primaryContainer' : 'border-border bg-surface'}`}
          >
            <Artwork name={artwork} size={48} />
            <Text variant="bodyStrong" color={isSelected ? 'onPrimaryContainer' : 'text'}>
              {t(`auth.signUp.roles.${role}.title`)}
            </Text>
            <Text variant="caption" color="textMuted" className="text-center">
              {t(`auth.signUp.roles.${role}.description`)}
            </Text>
            <View className="absolute right-2 top-2">
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                color={isSelected ? 'primary' : 'outline'}
              />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
