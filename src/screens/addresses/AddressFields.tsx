import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Checkbox } from '../../components/Checkbox';
import { FormField } from '../../components/FormField';
import { NO_HOUSE_NUMBER, type AddressForm } from './useAddressForm';

const NEXT_KEY = { returnKeyType: 'next', submitBehavior: 'submit' } as const;

interface AddressFieldsProps {
  form: AddressForm;
  /** Shows the street, district, city and state fields. */
  isEditingStreet: boolean;
  /** The street was changed and the pin was not. */
  isPinOutdated: boolean;
}

export function AddressFields({
  form,
  isEditingStreet,
  isPinOutdated,
}: AddressFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  return (
    <>
      {isEditingStreet && (
        <FormField
          {...NEXT_KEY}
          control={control}
          name="street"
          label={t('addresses.form.street')}
          hint={isPinOutdated ? t('addresses.form.checkPin') : undefined}
          autoCapitalize="words"
          autoComplete="address-line1"
          onSubmitEditing={() => setFocus('number')}
        />
      )}
      <NumberFields
        form={form}
        onSubmitEditing={() => setFocus(isEditingStreet ? 'district' : 'deliveryInstructions')}
      />
      {isEditingStreet && <LocalityFields form={form} />}
      <FormField
        control={control}
        name="deliveryInstructions"
        label={t('addresses.form.instructions')}
        placeholder={t('addresses.form.instructionsPlaceholder')}
        returnKeyType="done"
      />
    </>
  );
}

interface NumberFieldsProps {
  form: AddressForm;
  onSubmitEditing: () => void;
}

function NumberFields({ form, onSubmitEditing }: NumberFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus, setValue } = form;
  const hasNoNumber = useWatch({ control, name: 'number' }) === NO_HOUSE_NUMBER;

  function handleNoNumberChange(isChecked: boolean): void {
    const options = { shouldDirty: true, shouldValidate: isChecked };
    setValue('number', isChecked ? NO_HOUSE_NUMBER : '', options);
  }

  return (
    <View className="-mb-2 gap-1">
      <View className="flex-row gap-3">
        <FormField
          {...NEXT_KEY}
          control={control}
          name="number"
          label={t('addresses.form.number')}
          // A number can contain letters: "12A", "km 7".
          keyboardType="numbers-and-punctuation"
          readOnly={hasNoNumber}
          onSubmitEditing={() => setFocus('complement')}
          className="w-2/5"
        />
        <FormField
          {...NEXT_KEY}
          control={control}
          name="complement"
          label={t('addresses.form.complement')}
          placeholder={t('addresses.form.complementPlaceholder')}
          autoComplete="address-line2"
          onSubmitEditing={onSubmitEditing}
          className="flex-1"
        />
      </View>
      <Checkbox
        label={t('addresses.form.noNumber')}
        isChecked={hasNoNumber}
        onChange={handleNoNumberChange}
      />
    </View>
  );
}

function LocalityFields({ form }: { form: AddressForm }): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  return (
    <>
      <FormField
        {...NEXT_KEY}
        control={control}
        name="district"
        label={t('addresses.form.district')}
        autoCapitalize="words"
        textContentType="sublocality"
        onSubmitEditing={() => setFocus('city')}
      />
      <View className="flex-row gap-3">
        <FormField
          {...NEXT_KEY}
          control={control}
          name="city"
          label={t('addresses.form.city')}
          autoCapitalize="words"
          textContentType="addressCity"
          onSubmitEditing={() => setFocus('state')}
          className="flex-1"
        />
        <FormField
          {...NEXT_KEY}
          control={control}
          name="state"
          label={t('addresses.form.state')}
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={() => setFocus('deliveryInstructions')}
          className="w-24"
        />
      </View>
    </>
  );
}
