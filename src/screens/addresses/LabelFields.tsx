import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { FormField } from '../../components/FormField';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { ADDRESS_KIND_ICONS, ADDRESS_KINDS } from '../../features/addresses/addressKinds';
import type { AddressForm } from './useAddressForm';

const MAX_LABEL_LENGTH = 40;

export function LabelFields({ form: { control } }: { form: AddressForm }): ReactNode {
  const { t } = useTranslation();
  const { value: selectedKind, onChange } = useController({ control, name: 'kind' }).field;

  return (
    <>
      <ChipGroup label={t('addresses.form.saveAs')}>
        {ADDRESS_KINDS.map((kind) => (
          <Chip
            key={kind}
            icon={ADDRESS_KIND_ICONS[kind]}
            label={t(`addresses.kinds.${kind}`)}
            isSelected={kind === selectedKind}
            onPress={() => onChange(kind)}
          />
        ))}
      </ChipGroup>
      {selectedKind === 'other' && (
        <FormField
          control={control}
          name="customLabel"
          label={t('addresses.form.customLabel')}
          placeholder={t('addresses.form.customLabelPlaceholder')}
          maxLength={MAX_LABEL_LENGTH}
          returnKeyType="done"
        />
      )}
    </>
  );
}

export function DefaultSwitch({ form: { control } }: { form: AddressForm }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'isDefault' }).field;
  const label = t('addresses.form.useAsDefault');

  return (
    <Card className="px-4 py-2">
      <Switch label={label} isOn={value} onChange={onChange}>
        <Text variant="bodyStrong" className="flex-1">
          {label}
        </Text>
      </Switch>
    </Card>
  );
}
