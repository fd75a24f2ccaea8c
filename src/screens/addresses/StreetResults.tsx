import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenIntro } from '../../components/ScreenIntro';
import { useSelectedAddress } from '../../hooks/queries/addresses';
import { useAddressSearch } from '../../hooks/queries/geocoding';
import type { GeocodingResult } from '../../services/api/schema';
import { createDraft } from './addressDraft';
import { PostalCodeHint } from './PostalCodeHint';
import { SearchResults } from './SearchResults';
import { isIncompletePostalCode, isPostalCodeSearch, parseSearchText } from './searchText';
import { useStartDraft } from './useStartDraft';

interface StreetResultsProps {
  searchText: string;
  onRestart: () => void;
}

export function StreetResults({ searchText, onRestart }: StreetResultsProps): ReactNode {
  // No request is sent, since the digits would match numbered streets.
  if (isIncompletePostalCode(searchText)) {
    return <PostalCodeHint status="incomplete" onSearchByStreet={onRestart} />;
  }
  return <FetchedResults searchText={searchText} onRestart={onRestart} />;
}

function FetchedResults({ searchText, onRestart }: StreetResultsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useAddressSearch(searchText, useSelectedAddress());
  const startDraft = useStartDraft();

  function handleSelect({ precision, ...result }: GeocodingResult): void {
    const draft = createDraft({ ...result, complement: parseSearchText(searchText).complement });
    if (draft.street && !draft.number) navigation.navigate('AddressNumber', { draft, precision });
    else startDraft(draft, precision);
  }

  const emptyState = isPostalCodeSearch(searchText) ? (
    <PostalCodeHint status="unknown" onSearchByStreet={onRestart} />
  ) : (
    <ScreenIntro
      artwork="map"
      title={t('addresses.search.emptyTitle')}
      message={t('addresses.search.emptyMessage')}
    />
  );

  // The View stops an error state from growing and pushing the next card under the keyboard.
  return (
    <View>
      <SearchResults query={query} onSelect={handleSelect} emptyState={emptyState} />
    </View>
  );
}
