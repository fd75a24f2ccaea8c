import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createRequiredTextSchema } from '../../features/forms/fieldSchemas';
import { MAX_STOCK } from '../../hooks/queries/catalog';
import { useFormatters, type Formatters } from '../../i18n/formatters';
import type { CatalogItem, Category } from '../../services/api/schema';
import { parseAmountCents } from '../../utils/money';
import { CATEGORIES, DEFAULT_SIZES } from './presets';

const MAX_PRICE_CENTS = 1_000_000;

interface ItemFormValues extends Pick<
  CatalogItem,
  'category' | 'name' | 'sizeLabel' | 'isRefill' | 'active'
> {
  price: string;
  stock: string;
  /** The item's stock when the seller started to change the `stock` field. */
  baseStock: number;
}

export interface ItemFormOutput extends Omit<CatalogItem, 'id' | 'sellerId' | 'version'> {
  baseStock: number;
}

export type ItemForm = UseFormReturn<ItemFormValues, unknown, ItemFormOutput>;

function createSchema(
  t: TFunction,
  { formatMoney }: Formatters,
): z.ZodType<ItemFormOutput, ItemFormValues> {
  const priceLimits = { min: formatMoney(1), max: formatMoney(MAX_PRICE_CENTS) };
  const priceError = t('catalog.form.priceRange', priceLimits);
  const stockError = t('catalog.form.stockRange', { max: MAX_STOCK });
  const centsSchema = z
    .number(t('common.validation.amount'))
    .min(1, priceError)
    .max(MAX_PRICE_CENTS, priceError);

  return z
    .object({
      category: z.enum(CATEGORIES),
      sizeLabel: createRequiredTextSchema(t, 20),
      name: createRequiredTextSchema(t, 60),
      price: z.string().transform(parseAmountCents).pipe(centsSchema),
      stock: z
        .string()
        .trim()
        .regex(/^\d{1,9}$/, stockError)
        .transform(Number)
        .pipe(z.number().max(MAX_STOCK, stockError)),
      baseStock: z.number(),
      isRefill: z.boolean(),
      active: z.boolean(),
    })
    .transform(({ price, ...fields }) => ({ ...fields, priceCents: price }));
}

/** The form of `item`, or of a new item that starts from the usual product of `category`. */
export function useItemForm(item: CatalogItem | undefined, category: Category): ItemForm {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return useForm({
    resolver: zodResolver(createSchema(t, formatters)),
    defaultValues: {
      category: item?.category ?? category,
      sizeLabel: item?.sizeLabel ?? DEFAULT_SIZES[category],
      name: item?.name ?? t(`catalog.defaultNames.${category}`),
      price: item ? formatters.formatMoney(item.priceCents) : '',
      stock: item ? String(item.stock) : '',
      baseStock: item?.stock ?? 0,
      isRefill: item?.isRefill ?? true,
      active: item?.active ?? true,
    },
  });
}
