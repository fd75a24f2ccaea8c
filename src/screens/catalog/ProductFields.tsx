import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { FormField } from '../../components/FormField';
import { OptionTiles } from '../../components/OptionTiles';
import { ProductTile } from '../../components/ProductTile';
import type { Category } from '../../services/api/schema';
import { useIsShortScreen } from '../../theme/screenSize';
import { DEFAULT_SIZES, PRESET_SIZES } from './presets';
import type { ItemForm } from './useItemForm';

const USER_CHANGE = { shouldDirty: true, shouldValidate: true };

/** What the item is: its picture, category, size and name. */
export function ProductFields({ form }: { form: ItemForm }): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, setValue } = form;
  const [category, sizeLabel] = useWatch({ control, name: ['category', 'sizeLabel'] });
  const isShortScreen = useIsShortScreen();

  function handleCategoryChange(newCategory: Category): void {
    if (newCategory === category) return;
    const hasDefaultName = getValues('name') === t(`catalog.defaultNames.${category}`);
    if (hasDefaultName) setValue('name', t(`catalog.defaultNames.${newCategory}`), USER_CHANGE);
    setValue('sizeLabel', DEFAULT_SIZES[newCategory], USER_CHANGE);
    setValue('category', newCategory, USER_CHANGE);
  }

  return (
    <>
      <ProductTile product={{ category, sizeLabel }} size={isShortScreen ? 72 : 112} />
      <OptionTiles
        label={t('catalog.form.category')}
        options={[
          { value: 'gas', label: t('common.categories.gas'), icon: 'flame' },
          { value: 'water', label: t('common.categories.water'), icon: 'water' },
        ]}
        value={category}
        onChange={handleCategoryChange}
      />
      <SizePicker key={category} form={form} category={category} sizeLabel={sizeLabel} />
      <FormField
        control={control}
        name="name"
        label={t('catalog.form.name')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('price')}
      />
    </>
  );
}

interface SizePickerProps {
  form: ItemForm;
  category: Category;
  sizeLabel: string;
}

function SizePicker({ form, category, sizeLabel }: SizePickerProps): ReactNode {
  const { t } = useTranslation();
  const [isCustom, setIsCustom] = useState(!PRESET_SIZES[category].includes(sizeLabel));

  function selectPreset(presetSize: string): void {
    setIsCustom(false);
    form.setValue('sizeLabel', presetSize, USER_CHANGE);
  }

  function selectCustom(): void {
    if (!isCustom) form.setValue('sizeLabel', '', { shouldDirty: true });
    setIsCustom(true);
  }

  return (
    <>
      <ChipGroup label={t('catalog.form.size')}>
        {PRESET_SIZES[category].map((presetSize) => (
          <Chip
            key={presetSize}
            label={presetSize}
            isSelected={!isCustom && presetSize === sizeLabel}
            onPress={() => selectPreset(presetSize)}
          />
        ))}
        <Chip label={t('catalog.form.otherSize')} isSelected={isCustom} onPress={selectCustom} />
      </ChipGroup>
      {isCustom && (
        <FormField
          control={form.control}
          name="sizeLabel"
          label={t('catalog.form.customSize')}
          placeholder={t(`catalog.form.customSizeExamples.${category}`)}
          autoFocus={sizeLabel === ''}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
    </>
  );
}
