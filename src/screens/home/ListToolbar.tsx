import { useIsFocused } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { OptionSheet } from '../../components/OptionSheet';
import type { RadioListProps } from '../../components/RadioList';
import { Text } from '../../components/Text';
import { useIsNarrowScreen } from '../../theme/screenSize';
import { SORT_ORDERS } from './sortSellers';
import type { SellerSearch } from './useSellerSearch';

/** The cylinders sold in Brazil, the most common first. */
const CYLINDER_SIZES = ['13 kg', '5 kg', '8 kg', '20 kg', '45 kg'] as const;

export function ListToolbar({ search }: { search: SellerSearch }): ReactNode {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const count = search.sellers.length;
  const sizeOptions = CYLINDER_SIZES.map((sizeLabel) => ({
    value: sizeLabel,
    label: sizeLabel,
    description: t(`home.size.uses.${sizeLabel}`),
  }));

  return (
    <View
      className={`flex-row flex-wrap items-center justify-between gap-x-1 ${isNarrowScreen ? 'pb-1.5 pt-1' : 'pt-1.5'}`}
    >
      <Text role="heading" variant={isNarrowScreen ? 'bodyStrong' : 'title'}>
        {count > 0 ? t('home.sellerCount', { count }) : t('home.searching')}
      </Text>
      <View className="shrink flex-row gap-1">
        <SelectChip
          trailingIcon="chevron-down"
          label={t('home.size.label')}
          options={[{ value: null, label: t('home.size.any') }, ...sizeOptions]}
          value={search.sizeLabel}
          onChange={search.setSizeLabel}
        />
        <SelectChip
          icon="swap-vertical"
          label={t('home.sort.label')}
          options={SORT_ORDERS.map((value) => ({ value, label: t(`home.sort.${value}`) }))}
          value={search.sortOrder}
          onChange={search.setSortOrder}
        />
      </View>
    </View>
  );
}

type ChipIcons = Pick<ComponentProps<typeof Chip>, 'icon' | 'trailingIcon'>;

/** Shows the selected option, and opens a sheet with all of them. */
function SelectChip<Value extends string | null>({
  icon,
  trailingIcon,
  ...list
}: RadioListProps<Value> & ChipIcons): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const isFocused = useIsFocused();
  const selectedLabel = list.options.find(({ value }) => value === list.value)?.label ?? list.label;

  return (
    <>
      <Chip
        icon={icon}
        trailingIcon={trailingIcon}
        label={selectedLabel}
        accessibilityLabel={`${list.label}: ${selectedLabel}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && isFocused && <OptionSheet {...list} onClose={() => setIsOpen(false)} />}
    </>
  );
}
