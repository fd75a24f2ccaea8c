import { useEffect, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountField } from '../../components/AmountField';
import { FormField } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import { applyEdit } from '../../hooks/queries/catalog';
import { useFormatters } from '../../i18n/formatters';
import type { CatalogItem } from '../../services/api/schema';
import type { ItemForm } from './useItemForm';

export function PriceAndStockFields({ form }: { form: ItemForm }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  return (
    <View className="flex-row gap-3">
      <AmountField
        control={form.control}
        name="price"
        label={t('catalog.form.price')}
        hint={t('catalog.form.priceHint')}
        placeholder={formatMoney(0)}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('stock')}
        className="flex-1"
      />
      <FormField
        control={form.control}
        name="stock"
        label={t('catalog.stock')}
        hint={t('catalog.form.stockHint')}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        className="w-2/5"
      />
    </View>
  );
}

/** An unchanged stock field follows the server. For a changed one, this shows the merged result. */
export function StockChangeNotice({
  form,
  item,
}: {
  form: ItemForm;
  item: CatalogItem;
}): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, resetField } = form;
  const baseStock = useController({ control, name: 'baseStock' }).field.value;
  const typedStock = Number.parseInt(useWatch({ control, name: 'stock' }), 10);

  useEffect(() => {
    if (getValues('stock') !== String(getValues('baseStock'))) return;
    resetField('stock', { defaultValue: String(item.stock) });
    resetField('baseStock', { defaultValue: item.stock });
  }, [item.stock, getValues, resetField]);

  const result = applyEdit(item, { stockDelta: typedStock - baseStock, typedStock }).stock;
  if (item.stock === baseStock || result === typedStock || Number.isNaN(result)) return null;
  return (
    <Notice
      tone="info"
      icon="information-circle"
      message={t('catalog.form.stockChanged', { from: baseStock, to: item.stock, result })}
    />
  );
}
