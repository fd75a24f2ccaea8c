import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import type { AddressDraft } from '../../config/routes';
import { usePlatform } from '../../platform/PlatformContext';
import { formatLocalityLine } from '../../utils/address';
import { getRegionAround } from '../../utils/geo';

const MAP_RADIUS_KM = 0.06;

interface DraftPreviewProps {
  draft: AddressDraft;
  onMovePin: () => void;
  /** Omitted while the street's fields are shown, which hides the summary. */
  onEditStreet?: () => void;
}

export function DraftPreview({ draft, onMovePin, onEditStreet }: DraftPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { MapView } = usePlatform();
  if (!MapView && !onEditStreet) return null;

  return (
    <Card className="overflow-hidden">
      {MapView && (
        <View className="h-28">
          <MapView
            key={`${draft.lat},${draft.lng}`}
            isLocked
            label={t('addresses.form.map')}
            initialRegion={getRegionAround(draft, MAP_RADIUS_KM)}
            markers={[
              { id: 'door', image: 'home', position: draft, label: t('addresses.form.marker') },
            ]}
          />
          <View className="absolute right-2 top-1">
            <Chip icon="move" label={t('addresses.form.movePin')} onPress={onMovePin} />
          </View>
        </View>
      )}
      {onEditStreet && (
        <View className="flex-row items-center gap-3 px-4 py-3">
          <View className="flex-1">
            <Text variant="subtitle">{draft.street}</Text>
            <Text variant="caption" color="textMuted">
              {formatLocalityLine(draft)}
            </Text>
          </View>
          <TextButton
            label={t('common.edit')}
            accessibilityLabel={t('addresses.form.editStreet')}
            onPress={onEditStreet}
          />
        </View>
      )}
    </Card>
  );
}
