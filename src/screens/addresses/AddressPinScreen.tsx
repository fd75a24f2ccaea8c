import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../config/routes';
import { MapScreen } from '../../features/screen/MapScreen';
import { useNearestAddress } from '../../hooks/queries/geocoding';
import { formatLocalityLine, formatStreetLine } from '../../utils/address';
import type { Coordinates } from '../../utils/geo';
import { completeDraft } from './addressDraft';
import { PinMap } from './PinMap';

export function AddressPinScreen({ navigation, route }: ScreenProps<'AddressPin'>): ReactNode {
  const { t } = useTranslation();
  const { draft: initialDraft, precision } = route.params;
  const [movedPosition, setMovedPosition] = useState<Coordinates | null>(null);
  const nearestQuery = useNearestAddress(movedPosition ?? initialDraft);

  const mustMovePin = precision !== 'house' && !movedPosition;
  // The street at an approximate position is unrelated to the buyer's address.
  const nearest = mustMovePin ? undefined : nearestQuery.data;
  const draft = completeDraft({ ...initialDraft, ...movedPosition }, nearest);
  const nearestStreetLine = nearest?.street ? formatStreetLine(nearest) : null;
  const isResolvingStreet = !mustMovePin && !draft.street && nearestQuery.isLoading;
  const unnamedTitle = t(isResolvingStreet ? 'addresses.pin.resolving' : 'addresses.pin.unnamed');

  function handleConfirm(): void {
    // When the form opened this screen, `pop` returns to that form and keeps its input.
    navigation.navigate('AddressForm', { draft }, { pop: true, merge: true });
  }

  return (
    <MapScreen
      map={
        <PinMap
          position={draft}
          precision={precision}
          pinLabel={t(mustMovePin ? 'addresses.pin.instruction' : 'addresses.pin.question')}
          onMove={setMovedPosition}
        />
      }
      footer={
        <Button
          label={t('addresses.pin.confirm')}
          isDisabled={mustMovePin}
          isLoading={isResolvingStreet}
          onPress={handleConfirm}
        />
      }
    >
      {/* Text that follows the pin has a fixed height, since resizing the panel shifts the map. */}
      <View aria-live="polite">
        <Text
          role="heading"
          variant="title"
          numberOfLines={initialDraft.street ? 3 : 1}
          ellipsizeMode="middle"
        >
          {draft.street ? formatStreetLine(draft) : unnamedTitle}
        </Text>
        <Text color="textMuted" numberOfLines={1}>
          {formatLocalityLine(draft) || t('addresses.pin.unknownLocality')}
        </Text>
      </View>
      <PinHint
        mustMovePin={mustMovePin}
        nearbyStreetLine={nearestStreetLine === formatStreetLine(draft) ? null : nearestStreetLine}
      />
    </MapScreen>
  );
}

interface PinHintProps {
  mustMovePin: boolean;
  /** The address under the pin, unless the title already shows it. */
  nearbyStreetLine: string | null;
}

function PinHint({ mustMovePin, nearbyStreetLine }: PinHintProps): ReactNode {
  const { t } = useTranslation();
  const color = mustMovePin ? 'warning' : 'textMuted';
  const instruction = t(mustMovePin ? 'addresses.pin.approximate' : 'addresses.pin.hint');

  // The minimum height holds two lines at the largest font scale.
  return (
    <View
      aria-live="polite"
      className={`min-h-14 flex-row items-center gap-2.5 rounded-tile px-3 ${mustMovePin ? 'bg-warningContainer' : 'bg-surfaceVariant'}`}
    >
      <Icon name={nearbyStreetLine ? 'location-outline' : 'move'} size={18} color={color} />
      <Text variant="caption" color={color} numberOfLines={2} className="flex-1">
        {nearbyStreetLine ? t('addresses.pin.near', { streetLine: nearbyStreetLine }) : instruction}
      </Text>
    </View>
  );
}
