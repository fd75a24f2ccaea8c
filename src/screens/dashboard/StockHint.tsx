import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { LOW_STOCK_THRESHOLD, useCatalog } from '../../hooks/queries/catalog';
import { useOpenTab } from '../../hooks/useOpenTab';

/** The catalog's most urgent problem, if it has one. */
export function StockHint(): ReactNode {
  const { t } = useTranslation();
  const { data: catalog } = useCatalog();
  if (!catalog) return null;

  const activeItems = catalog.filter(({ active }) => active);
  if (!activeItems.some(({ stock }) => stock > 0)) {
    const problem = catalog.length === 0 ? 'emptyCatalog' : 'nothingOnSale';
    return (
      <CatalogLink
        icon="pricetags"
        tone="primary"
        title={t(`dashboard.stock.${problem}.title`)}
        subtitle={t(`dashboard.stock.${problem}.hint`)}
      />
    );
  }

  const [lowestItem] = activeItems.sort((a, b) => a.stock - b.stock);
  if (!lowestItem || lowestItem.stock > LOW_STOCK_THRESHOLD) return null;
  return (
    <CatalogLink
      icon="alert-circle"
      tone="warning"
      title={t('dashboard.stock.low', { count: lowestItem.stock, name: lowestItem.name })}
      subtitle={t('dashboard.stock.lowHint')}
    />
  );
}

function CatalogLink(row: ComponentProps<typeof ListRow>): ReactNode {
  const openTab = useOpenTab();
  return (
    <Card className="px-4 py-3">
      <ListRow {...row} onPress={() => openTab('Catalog')} />
    </Card>
  );
}
