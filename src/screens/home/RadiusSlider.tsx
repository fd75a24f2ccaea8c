import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import {
  MAX_RADIUS_KM,
  MIN_RADIUS_KM,
  setRadiusKm,
  useRadiusKm,
} from '../../features/sellerList/searchRadius';
import { useTheme } from '../../theme/ThemeProvider';

/** A drag changes the search once, when it ends. */
export function RadiusSlider(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const radiusKm = useRadiusKm();
  const [draggedRadiusKm, setDraggedRadiusKm] = useState<number | null>(null);
  const shownRadiusKm = draggedRadiusKm ?? radiusKm;

  function handleValueChange(newRadiusKm: number): void {
    // A screen reader changes the value without a drag.
    if (draggedRadiusKm === null) setRadiusKm(newRadiusKm);
    else setDraggedRadiusKm(newRadiusKm);
  }

  function handleDragEnd(newRadiusKm: number): void {
    setRadiusKm(newRadiusKm);
    setDraggedRadiusKm(null);
  }

  return (
    <Card className="mx-4 flex-row items-center gap-2 px-4">
      <Text aria-hidden variant="captionStrong" color="textMuted">
        {t('home.radius.within')}
      </Text>
      <View className="flex-1">
        <Slider
          aria-label={t('home.radius.label')}
          aria-valuemin={MIN_RADIUS_KM}
          aria-valuemax={MAX_RADIUS_KM}
          aria-valuenow={shownRadiusKm}
          accessibilityLabel={t('home.radius.label')}
          accessibilityValue={{ text: `${shownRadiusKm} km` }}
          tapToSeek
          value={radiusKm}
          minimumValue={MIN_RADIUS_KM}
          maximumValue={MAX_RADIUS_KM}
          step={1}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          style={{ height: 44 }}
          onSlidingStart={setDraggedRadiusKm}
          onValueChange={handleValueChange}
          onSlidingComplete={handleDragEnd}
        />
      </View>
      <Text aria-hidden variant="bodyStrong" className="min-w-11 text-right">
        {shownRadiusKm} km
      </Text>
    </Card>
  );
}
