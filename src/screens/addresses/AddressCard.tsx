import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getAddressIcon } from '../../features/addresses/addressKinds';
import type { Address } from '../../services/api/schema';
import { useIsNarrowScreen } from '../../theme/screenSize';
import { formatDetailLine, formatStreetLine } from '../../utils/address';
import { AddressOptions } from './AddressOptions';

interface AddressCardProps {
  address: Address;
  isSelected: boolean;
  onSelect: () => void;
}

export function AddressCard({ address, isSelected, onSelect }: AddressCardProps): ReactNode {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);

  return (
    <Card isHighlighted={isSelected} className="flex-row">
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={onSelect}
        className="flex-1 flex-row items-center gap-3 py-4 pl-4"
      >
        {!isNarrowScreen && (
          <IconTile
            icon={getAddressIcon(address.label)}
            tone={isSelected ? 'primary' : 'neutral'}
          />
        )}
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="subtitle" className="shrink">
              {address.label}
            </Text>
            {address.isDefault && <Badge tone="success" label={t('addresses.list.default')} />}
          </View>
          <Text>{formatStreetLine(address)}</Text>
          <Text variant="caption" color="textMuted">
            {`${formatDetailLine(address)}, ${address.city}`}
          </Text>
        </View>
      </Touchable>
      <Touchable
        aria-label={t('addresses.list.options', { label: address.label })}
        onPress={() => setAreOptionsOpen(true)}
        className="w-12 items-center justify-center"
      >
        <Icon name="ellipsis-vertical" color="textMuted" />
      </Touchable>
      {areOptionsOpen && (
        <AddressOptions address={address} onClose={() => setAreOptionsOpen(false)} />
      )}
    </Card>
  );
}
