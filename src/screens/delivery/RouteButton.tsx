import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { OptionTiles } from '../../components/OptionTiles';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { usePlatform } from '../../platform/PlatformContext';
import type { OrderAddress } from '../../services/api/schema';
import { openLink } from '../../services/links';
import { formatStreetLine } from '../../utils/address';
import { buildNavigationLinks, type RouteTarget } from './navigationLinks';

export function RouteButton({ address }: { address: OrderAddress }): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        label={t('delivery.route.action')}
        icon="navigate"
        variant="tonal"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && isFocused && <RouteSheet address={address} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function RouteSheet({
  address,
  onClose,
}: {
  address: OrderAddress;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { MapView } = usePlatform();
  const [target, setTarget] = useState<RouteTarget>(MapView ? 'pin' : 'address');

  function openRoute(url: string): void {
    openLink(url);
    onClose();
  }

  return (
    <Sheet
      title={t('delivery.route.title')}
      subtitle={<Text color="textMuted">{formatStreetLine(address)}</Text>}
      onClose={onClose}
    >
      <OptionTiles
        label={t('delivery.route.target')}
        options={[
          { value: 'pin', label: t('delivery.route.pin'), icon: 'location-outline' },
          { value: 'address', label: t('delivery.route.address'), icon: 'home-outline' },
        ]}
        value={target}
        onChange={setTarget}
      />
      {buildNavigationLinks(address, target).map(({ appName, url }) => (
        <ListRow
          key={appName}
          icon="navigate"
          tone="info"
          title={appName}
          trailing={<Icon name="open-outline" size={18} color="textMuted" />}
          onPress={() => openRoute(url)}
        />
      ))}
    </Sheet>
  );
}
