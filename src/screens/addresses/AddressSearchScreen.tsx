import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import type { ScreenProps } from '../../config/routes';
import { Screen } from '../../features/screen/Screen';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { useSelectedAddress } from '../../hooks/queries/addresses';
import { useAddressSearch } from '../../hooks/queries/geocoding';
import { usePlatform } from '../../platform/PlatformContext';
import { createDraft } from './addressDraft';
import { CurrentLocationCard } from './CurrentLocationCard';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { useStartDraft } from './useStartDraft';

export function AddressSearchScreen({ navigation }: ScreenProps<'AddressSearch'>): ReactNode {
  const { t } = useTranslation();
  const { MapView } = usePlatform();
  const inputRef = useRef<TextInput>(null);
  const [searchText, setSearchText] = useState('');
  const hasText = searchText.trim() !== '';

  return (
    <Screen title={t('addresses.add')}>
      <SearchField
        ref={inputRef}
        label={t('addresses.search.label')}
        text={searchText}
        onChange={setSearchText}
      />
      <ScreenScroll>
        {hasText ? (
          <StreetResults searchText={searchText} />
        ) : (
          <CurrentLocationCard onTypeAddress={() => inputRef.current?.focus()} />
        )}
        <Card className="px-4 py-3">
          <ListRow
            icon="map"
            tone="primary"
            title={t('addresses.search.manualTitle')}
            subtitle={t(
              MapView ? 'addresses.search.manualWithMap' : 'addresses.search.manualWithoutMap',
            )}
            onPress={() => navigation.navigate('AddressCity', { searchText })}
          />
        </Card>
        {!hasText && (
          <EmptyState
            artwork="house"
            title={t('addresses.search.introTitle')}
            message={t('addresses.search.introMessage')}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}

function StreetResults({ searchText }: { searchText: string }): ReactNode {
  const { t } = useTranslation();
  const query = useAddressSearch(searchText, useSelectedAddress());
  const startDraft = useStartDraft();

  // The View stops an empty state from growing and pushing the next card under the keyboard.
  return (
    <View>
      <SearchResults
        query={query}
        onSelect={(result) => startDraft(createDraft(result), result.precision)}
        emptyState={
          <EmptyState
            artwork="map"
            size={88}
            title={t('addresses.search.emptyTitle')}
            message={t('addresses.search.emptyMessage')}
          />
        }
      />
    </View>
  );
}
