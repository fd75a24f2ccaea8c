import type { UseQueryResult } from '@tanstack/react-query';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { RowsSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import { QueryPlaceholder } from '../../features/screen/QueryContent';
import { useFormatters } from '../../i18n/formatters';
import type { GeocodingResult } from '../../services/api/schema';
import { useIsNarrowScreen } from '../../theme/screenSize';
import { formatLocalityLine } from '../../utils/address';
import { getStateName } from './states';

interface SearchResultsProps {
  query: UseQueryResult<GeocodingResult[]>;
  emptyState: ReactNode;
  onSelect: (result: GeocodingResult) => void;
}

export function SearchResults({ query, emptyState, onSelect }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const results = query.data;
  useAnnouncement(results && t('addresses.search.resultCount', { count: results.length }));

  if (!results) return <QueryPlaceholder query={query} skeleton={<RowsSkeleton rowCount={3} />} />;
  if (results.length === 0) return emptyState;
  return (
    <Card className="px-4 py-1">
      {results.map((result, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <ResultRow result={result} onPress={() => onSelect(result)} />
        </Fragment>
      ))}
    </Card>
  );
}

function ResultRow({
  result,
  onPress,
}: {
  result: GeocodingResult;
  onPress: () => void;
}): ReactNode {
  const { formatDistance } = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();
  const { street, distanceKm } = result;

  return (
    <Touchable onPress={onPress} className="flex-row items-center gap-3 py-3">
      {!isNarrowScreen && (
        <View className="h-10 w-10 items-center justify-center rounded-full bg-surfaceVariant">
          <Icon name={street ? 'location-outline' : 'business-outline'} color="textMuted" />
        </View>
      )}
      <View className="flex-1">
        <View className="flex-row items-baseline gap-2">
          <Text variant={street ? 'body' : 'bodyStrong'} className="flex-1">
            {street ? <HighlightedStreet {...result} street={street} /> : result.city}
          </Text>
          {distanceKm !== null && (
            <Text variant="caption" color="textMuted">
              {formatDistance(distanceKm)}
            </Text>
          )}
        </View>
        <Text variant="caption" color="textMuted">
          {street ? formatLocalityLine(result) : getStateName(result.state)}
        </Text>
      </View>
    </Touchable>
  );
}

function HighlightedStreet({
  street,
  number,
  matchedWords,
}: GeocodingResult & { street: string }): ReactNode {
  // The capture group keeps the separators in the result.
  const parts = street.split(/([\s.,\-/()]+)/);
  const isPostalCodeMatch = matchedWords.length === 0;
  return (
    <Text variant={isPostalCodeMatch ? 'bodyStrong' : 'body'}>
      {parts.map((part, index) =>
        matchedWords.includes(part) ? (
          <Text key={index} variant="bodyStrong">
            {part}
          </Text>
        ) : (
          part
        ),
      )}
      {number !== null && (
        <>
          , <Text variant="bodyStrong">{number}</Text>
        </>
      )}
    </Text>
  );
}
