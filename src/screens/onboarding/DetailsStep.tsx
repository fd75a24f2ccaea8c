import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { OptionTiles } from '../../components/OptionTiles';
import { PhoneField } from '../../components/PhoneField';
import { Text } from '../../components/Text';
import { NameField } from '../../features/forms/NameField';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { SupportLink } from '../../features/support/SupportLink';
import { formatCpf } from '../../utils/cpf';
import type { DetailsForm } from './useDetailsForm';

const VEHICLES = [
  { value: 'motorcycle', artwork: 'scooter' },
  { value: 'car', artwork: 'car' },
  { value: 'other', artwork: 'truck' },
] as const;

interface DetailsStepProps {
  form: DetailsForm;
  onContinue: () => void;
}

export function DetailsStep({ form, onContinue }: DetailsStepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenScroll
      footer={<Button label={t('common.continue')} onPress={form.handleSubmit(onContinue)} />}
    >
      <Text color="textMuted">{t('onboarding.details.introduction')}</Text>
      <IdentityFields form={form} />
      <VehicleTiles form={form} />
      <OptionalFields form={form} />
      <SupportLink />
    </ScreenScroll>
  );
}

function IdentityFields({ form }: { form: DetailsForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <NameField
        control={form.control}
        name="name"
        hint={t('onboarding.details.nameHint')}
        onSubmitEditing={() => form.setFocus('cpf')}
      />
      <FormField
        control={form.control}
        name="cpf"
        label={t('onboarding.details.cpf')}
        placeholder="000.000.000-00"
        icon="id-card-outline"
        inputMode="numeric"
        formatOnChange={formatCpf}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <PhoneField
        control={form.control}
        name="phone"
        label={t('onboarding.details.phone')}
        returnKeyType="done"
      />
    </>
  );
}

function VehicleTiles({ form }: { form: DetailsForm }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'vehicle' });
  const label = t('onboarding.details.vehicle');
  const options = VEHICLES.map((vehicle) => ({
    ...vehicle,
    label: t(`common.vehicles.${vehicle.value}`),
  }));

  return (
    <View className="gap-1.5">
      <Text variant="captionStrong">{label}</Text>
      <OptionTiles label={label} options={options} value={field.value} onChange={field.onChange} />
    </View>
  );
}

function OptionalFields({ form }: { form: DetailsForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        control={form.control}
        name="vehiclePlate"
        label={t('onboarding.details.plate')}
        hint={t('onboarding.details.plateHint')}
        placeholder="ABC1D23"
        icon="car-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        formatOnBlur={(plate) => plate.trim().toUpperCase()}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('anpAuthorizationNumber')}
      />
      <FormField
        control={form.control}
        name="anpAuthorizationNumber"
        label={t('onboarding.details.anpNumber')}
        hint={t('onboarding.details.anpNumberHint')}
        placeholder="GLP/RS0000000"
        icon="ribbon-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}
