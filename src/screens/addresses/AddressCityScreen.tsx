import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import type { ScreenProps } from '../../config/routes';
import { Screen } from '../../features/screen/Screen';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { useCitySearch } from '../../hooks/queries/geocoding';
import { createDraft } from './addressDraft';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { parseSearchText } from './searchText';
import { useStartDraft } from './useStartDraft';

export function AddressCityScreen({ route }: ScreenProps<'AddressCity'>): ReactNode {
  const { t } = useTranslation();
  const [cityText, setCityText] = useState('');
  const query = useCitySearch(cityText);
  const startDraft = useStartDraft();
  const typedParts = parseSearchText(route.params.searchText);

  return (
    <Screen title={t('addresses.city.title')}>
      <SearchField label={t('addresses.city.label')} text={cityText} onChange={setCityText} />
      <ScreenScroll>
        <View>
          <SearchResults
            query={query}
            onSelect={(city) => startDraft(createDraft({ ...city, ...typedParts }), 'city')}
            emptyState={
              <EmptyState
                artwork="map"
                title={t('addresses.city.emptyTitle')}
                message={t('addresses.city.emptyMessage')}
              />
            }
          />
        </View>
      </ScreenScroll>
    </Screen>
  );
}
