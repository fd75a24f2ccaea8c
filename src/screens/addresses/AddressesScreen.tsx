import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { SectionLabel } from '../../components/SectionLabel';
import { RowsSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ScreenProps } from '../../config/routes';
import { QueryContent } from '../../features/screen/QueryContent';
import { Screen } from '../../features/screen/Screen';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import {
  MAX_ADDRESS_COUNT,
  selectAddress,
  useAddresses,
  useSelectedAddress,
} from '../../hooks/queries/addresses';
import { useIsConnected } from '../../hooks/useIsConnected';
import type { Address } from '../../services/api/schema';
import { playTapHaptic } from '../../services/feedback';
import { AddressCard } from './AddressCard';
import { CurrentLocationCard } from './CurrentLocationCard';

export function AddressesScreen({ navigation }: ScreenProps<'Addresses'>): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const query = useAddresses();
  const isAtLimit = (query.data?.length ?? 0) >= MAX_ADDRESS_COUNT;
  const openSearch = (): void => navigation.navigate('AddressSearch');

  const addButton = (
    <Button
      icon="add"
      label={t('addresses.add')}
      isDisabled={isAtLimit || !isConnected}
      onPress={openSearch}
    />
  );

  return (
    <Screen title={t('addresses.list.title')}>
      <QueryContent query={query} skeleton={<RowsSkeleton rowCount={4} />}>
        {(addresses) => (
          <ScreenScroll footer={addButton} onRefresh={query.refetch}>
            {isAtLimit ? (
              <Notice tone="warning" message={t('errors.ADDRESS_LIMIT_REACHED')} />
            ) : (
              <>
                <SearchButton onPress={openSearch} />
                <CurrentLocationCard onTypeAddress={openSearch} />
              </>
            )}
            <SavedAddresses addresses={addresses} />
          </ScreenScroll>
        )}
      </QueryContent>
    </Screen>
  );
}

function SearchButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      onPress={onPress}
      className="min-h-[54px] flex-row items-center gap-2.5 rounded-input border border-border bg-surface px-3.5"
    >
      <Icon name="search" color="textMuted" />
      <Text variant="input" color="textMuted" className="flex-1">
        {t('addresses.search.label')}
      </Text>
    </Touchable>
  );
}

function SavedAddresses({ addresses }: { addresses: Address[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selectedAddress = useSelectedAddress();

  function handleSelect(address: Address): void {
    playTapHaptic();
    selectAddress(address.id);
    navigation.goBack();
  }

  if (addresses.length === 0) {
    return (
      <EmptyState
        artwork="house"
        title={t('addresses.list.emptyTitle')}
        message={t('addresses.list.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SectionLabel label={t('addresses.list.saved')} className="pt-2" />
      {addresses.map((address) => (
        <AddressCard
          key={address.id}
          address={address}
          isSelected={address.id === selectedAddress?.id}
          onSelect={() => handleSelect(address)}
        />
      ))}
    </>
  );
}
