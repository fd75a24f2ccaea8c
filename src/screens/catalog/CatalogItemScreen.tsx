import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RowsSkeleton } from '../../components/Skeleton';
import type { ScreenProps } from '../../config/routes';
import { QueryContent } from '../../features/screen/QueryContent';
import { Screen } from '../../features/screen/Screen';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { useCatalog, useDeleteCatalogItem } from '../../hooks/queries/catalog';
import { DeleteItemButton } from './DeleteItemButton';
import { ItemEditor } from './ItemEditor';

export function CatalogItemScreen({ navigation, route }: ScreenProps<'CatalogItem'>): ReactNode {
  const { t } = useTranslation();
  const { catalogItemId, category } = route.params;
  const query = useCatalog();
  const deleteItem = useDeleteCatalogItem();
  const item = query.data?.find(({ id }) => id === catalogItemId);
  // The screen stays in view during its closing animation.
  const isClosing = deleteItem.isPending || deleteItem.isSuccess;
  const closeScreen = (): void => navigation.popTo('Tabs');

  if (!catalogItemId) {
    return (
      <Screen title={t('catalog.form.newTitle')}>
        <ItemEditor category={category} onSaved={closeScreen} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('catalog.form.editTitle')}
      action={
        item && (
          <DeleteItemButton
            item={item}
            isDeleting={deleteItem.isPending}
            onConfirm={() => deleteItem.mutate(item.id, { onSuccess: closeScreen })}
          />
        )
      }
    >
      <QueryContent query={query} skeleton={<RowsSkeleton rowCount={4} />}>
        {() =>
          item ? (
            <ItemEditor item={item} onSaved={closeScreen} />
          ) : (
            !isClosing && <MissingItem onClose={closeScreen} />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function MissingItem({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenScroll>
      <EmptyState
        artwork="gasCylinder"
        title={t('catalog.form.missingTitle')}
        message={t('catalog.form.missingMessage')}
      >
        <Button label={t('common.close')} onPress={onClose} />
      </EmptyState>
    </ScreenScroll>
  );
}
