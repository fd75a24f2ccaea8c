import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { ListRow } from '../../components/ListRow';
import { TextButton } from '../../components/TextButton';
import type { ScreenProps } from '../../config/routes';
import { Screen } from '../../features/screen/Screen';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { useLocateHouse } from '../../hooks/queries/geocoding';
import { formatLocalityLine } from '../../utils/address';
import { createDraft } from './addressDraft';
import { createHouseNumberSchema, NO_HOUSE_NUMBER } from './useAddressForm';
import { useStartDraft } from './useStartDraft';

/** Asks for the number before the pin step, so that the pin starts at the door. */
export function AddressNumberScreen({ route }: ScreenProps<'AddressNumber'>): ReactNode {
  const { t } = useTranslation();
  const { draft, precision } = route.params;
  const locateHouse = useLocateHouse();
  const startDraft = useStartDraft();
  const schema = z.object({ number: createHouseNumberSchema(t) });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { number: '' } });

  const submitForm = form.handleSubmit(({ number }) =>
    locateHouse.mutate(
      { ...draft, number },
      {
        onSuccess: (house) =>
          startDraft(createDraft({ ...draft, ...house, number }), house?.precision ?? precision),
      },
    ),
  );

  return (
    <Screen title={t('addresses.number.title')}>
      <ScreenScroll
        footer={
          <Button
            label={t('common.continue')}
            isLoading={locateHouse.isPending}
            onPress={submitForm}
          />
        }
      >
        <Card className="px-4 py-3">
          <ListRow
            icon="location"
            tone="primary"
            title={draft.street}
            subtitle={formatLocalityLine(draft)}
          />
        </Card>
        <FormField
          autoFocus
          control={form.control}
          name="number"
          label={t('addresses.number.label')}
          hint={t('addresses.number.hint')}
          keyboardType="number-pad"
          onSubmitEditing={submitForm}
        />
        <TextButton
          label={t('addresses.form.noNumber')}
          isDisabled={locateHouse.isPending}
          onPress={() => startDraft({ ...draft, number: NO_HOUSE_NUMBER }, precision)}
        />
      </ScreenScroll>
    </Screen>
  );
}
