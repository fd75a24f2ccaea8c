import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SectionLabel } from '../../components/SectionLabel';
import type { TabScreenProps } from '../../config/routes';
import { QueryContent } from '../../features/screen/QueryContent';
import { Screen } from '../../features/screen/Screen';
import { ScreenList } from '../../features/screen/ScreenList';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { useCatalog } from '../../hooks/queries/catalog';
import { useIsConnected } from '../../hooks/useIsConnected';
import type { Category } from '../../services/api/schema';
import { CatalogItemCard } from './CatalogItemCard';
import { CatalogSkeleton } from './CatalogSkeleton';
import { EmptyCatalog } from './EmptyCatalog';

export function CatalogScreen({ navigation }: TabScreenProps<'Catalog'>): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const query = useCatalog();
  const openNewItem = (category?: Category): void =>
    navigation.navigate('CatalogItem', { category });

  return (
    <Screen
      title={t('common.tabs.Catalog')}
      action={
        <Button
          size="small"
          icon="add"
          label={t('catalog.add')}
          isDisabled={!isConnected}
          onPress={openNewItem}
        />
      }
    >
      <QueryContent query={query} skeleton={<CatalogSkeleton />}>
        {(items) =>
          items.length > 0 ? (
            <ScreenList
              data={items}
              keyExtractor={({ id }) => id}
              renderRow={(item, index) => (
                <>
                  {item.category !== items[index - 1]?.category && (
                    <SectionLabel
                      label={t(`common.categories.${item.category}`)}
                      className="pt-1"
                    />
                  )}
                  <CatalogItemCard item={item} />
                </>
              )}
              onRefresh={query.refetch}
            />
          ) : (
            <ScreenScroll onRefresh={query.refetch}>
              <EmptyCatalog onAdd={openNewItem} />
            </ScreenScroll>
          )
        }
      </QueryContent>
    </Screen>
  );
}
