import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { playTapHaptic } from '../../services/feedback';

const STAR_COUNTS = [1, 2, 3, 4, 5];
const VERDICTS = ['veryPoor', 'poor', 'okay', 'veryGood', 'excellent'] as const;

interface StarPickerProps {
  /** 0 until the user picks. */
  stars: number;
  onChange: (stars: number) => void;
}

export function StarPicker({ stars, onChange }: StarPickerProps): ReactNode {
  const { t } = useTranslation();
  const verdict = VERDICTS[stars - 1];

  function selectStars(count: number): void {
    playTapHaptic();
    onChange(count);
  }

  return (
    <View className="items-center gap-1">
      <View role="radiogroup" aria-label={t('rating.yourRating')} className="flex-row">
        {STAR_COUNTS.map((count) => (
          <Touchable
            key={count}
            role="radio"
            aria-label={t('rating.stars', { count })}
            aria-checked={count === stars}
            onPress={() => selectStars(count)}
            className="p-1.5"
          >
            <Icon
              name={count <= stars ? 'star' : 'star-outline'}
              size={44}
              color={count <= stars ? 'star' : 'outline'}
            />
          </Touchable>
        ))}
      </View>
      <Text variant="subtitle" color={verdict ? 'warning' : 'textMuted'} className="text-center">
        {verdict ? t(`rating.verdicts.${verdict}`) : t('rating.prompt')}
      </Text>
    </View>
  );
}
