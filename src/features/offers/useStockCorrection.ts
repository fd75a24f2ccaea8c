import { useState } from 'react';
import { useCatalog } from '../../hooks/queries/catalog';
import type { CatalogItem, OrderItem } from '../../services/api/schema';

export interface OfferLine {
  item: OrderItem;
  /** Undefined until the catalog loads, and for a deleted item. */
  catalogItem: CatalogItem | undefined;
  isDeleted: boolean;
  isShort: boolean;
  /** The stock to save when the line is short: what the seller set, else the ordered quantity. */
  correctedStock: number;
}

interface StockCorrection {
  lines: OfferLine[];
  /** The catalog items of the short lines, each with its corrected stock. */
  correctedItems: CatalogItem[];
  setCorrectedStock(catalogItemId: string, stock: number): void;
}

/** Compares an offer's items with the seller's catalog. */
export function useStockCorrection(items: OrderItem[]): StockCorrection {
  const { data: catalog } = useCatalog();
  const [stockByItemId, setStockByItemId] = useState<Record<string, number>>({});

  const lines = items.map((item) => {
    const catalogItem = catalog?.find(({ id }) => id === item.catalogItemId);
    return {
      item,
      catalogItem,
      isDeleted: catalog !== undefined && !catalogItem,
      isShort: catalogItem !== undefined && catalogItem.stock < item.qty,
      correctedStock: stockByItemId[item.catalogItemId] ?? item.qty,
    };
  });

  return {
    lines,
    correctedItems: lines.flatMap(({ catalogItem, isShort, correctedStock }) =>
      catalogItem && isShort ? [{ ...catalogItem, stock: correctedStock }] : [],
    ),
    setCorrectedStock: (catalogItemId, stock) =>
      setStockByItemId({ ...stockByItemId, [catalogItemId]: stock }),
  };
}
