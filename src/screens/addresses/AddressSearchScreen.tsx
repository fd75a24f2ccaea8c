import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import type { ScreenProps } from '../../config/routes';
import { Screen } from '../../features/screen/Screen';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { usePlatform } from '../../platform/PlatformContext';
import { CurrentLocationCard } from './CurrentLocationCard';
import { SearchField } from './SearchField';
import { StreetResults } from './StreetResults';

export function AddressSearchScreen({ navigation }: ScreenProps<'AddressSearch'>): ReactNode {
  const { t } = useTranslation();
  const { MapView } = usePlatform();
  const inputRef = useRef<TextInput>(null);
  const [searchText, setSearchText] = useState('');
  const hasText = searchText.trim() !== '';

  function restartSearch(): void {
    setSearchText('');
    inputRef.current?.focus();
  }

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
          <StreetResults searchText={searchText} onRestart={restartSearch} />
        ) : (
          <CurrentLocationCard onTypeAddress={restartSearch} />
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
