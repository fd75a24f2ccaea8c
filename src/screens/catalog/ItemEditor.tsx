import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { DiscardGuard } from '../../features/forms/DiscardGuard';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { useEditCatalogItem, useSaveCatalogItems } from '../../hooks/queries/catalog';
import { useIsConnected } from '../../hooks/useIsConnected';
import type { CatalogItem, Category } from '../../services/api/schema';
import { playSuccessHaptic, showToast } from '../../services/feedback';
import { PriceAndStockFields, StockChangeNotice } from './PriceAndStockFields';
import { ProductFields } from './ProductFields';
import { useItemForm, type ItemForm, type ItemFormOutput } from './useItemForm';

interface ItemEditorProps {
  /** Omitted for a new item. */
  item?: CatalogItem;
  /** The initial category of a new item. */
  category?: Category;
  onSaved: () => void;
}

export function ItemEditor({ item, category = 'gas', onSaved }: ItemEditorProps): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const form = useItemForm(item, category);
  const saveItems = useSaveCatalogItems();
  const editItem = useEditCatalogItem();

  function handleSuccess(): void {
    playSuccessHaptic();
    showToast('success', t('catalog.form.saved'));
    onSaved();
  }

  function saveItem({ stock, baseStock, ...fields }: ItemFormOutput): void {
    const options = { onSuccess: handleSuccess };
    const edit = { fields, stockDelta: stock - baseStock, typedStock: stock };
    if (item) editItem.mutate({ ...edit, itemId: item.id }, options);
    else saveItems.mutate([{ ...fields, stock }], options);
  }

  return (
    <ScreenScroll
      footer={
        <Button
          label={t(item ? 'catalog.form.save' : 'catalog.form.create')}
          isLoading={saveItems.isPending || editItem.isPending}
          isDisabled={!isConnected}
          onPress={form.handleSubmit(saveItem)}
        />
      }
    >
      <ProductFields form={form} />
      <PriceAndStockFields form={form} />
      {item && <StockChangeNotice form={form} item={item} />}
      <Card className="gap-2 px-4 py-2">
        <SwitchField form={form} name="isRefill" />
        {item && <Divider />}
        {item && <SwitchField form={form} name="active" />}
      </Card>
      <DiscardGuard hasChanges={form.formState.isDirty} />
    </ScreenScroll>
  );
}

function SwitchField({ form, name }: { form: ItemForm; name: 'isRefill' | 'active' }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control: form.control, name }).field;
  const label = t(`catalog.form.${name}.label`);

  return (
    <Switch label={label} isOn={value} onChange={onChange}>
      <View className="flex-1">
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="caption" color="textMuted">
          {t(`catalog.form.${name}.${value ? 'on' : 'off'}`)}
        </Text>
      </View>
    </Switch>
  );
}
