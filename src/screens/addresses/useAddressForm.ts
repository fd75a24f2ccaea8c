import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { AddressDraft } from '../../config/routes';
import {
  ADDRESS_KINDS,
  getAddressKind,
  type AddressKind,
} from '../../features/addresses/addressKinds';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
} from '../../features/forms/fieldSchemas';
import type { Address, AddressInput } from '../../services/api/schema';
import { STATE_CODES } from './states';

export const NO_HOUSE_NUMBER = 's/n';

interface AddressFormValues extends Omit<AddressDraft, 'lat' | 'lng'> {
  deliveryInstructions: string;
  kind: AddressKind;
  customLabel: string;
  isDefault: boolean;
}

export type AddressFormOutput = Omit<AddressInput, 'lat' | 'lng'>;
export type AddressForm = UseFormReturn<AddressFormValues, unknown, AddressFormOutput>;

export function createHouseNumberSchema(t: TFunction): z.ZodString {
  return createOptionalTextSchema(t, 20).min(1, t('addresses.form.numberError'));
}

function createSchema(t: TFunction): z.ZodType<AddressFormOutput, AddressFormValues> {
  return z
    .object({
      street: createRequiredTextSchema(t, 150),
      number: createHouseNumberSchema(t),
      complement: createOptionalTextSchema(t, 100),
      district: createRequiredTextSchema(t, 100),
      city: createRequiredTextSchema(t, 100),
      state: z
        .string()
        .trim()
        .toUpperCase()
        .pipe(z.enum(STATE_CODES, t('addresses.form.stateError'))),
      deliveryInstructions: createOptionalTextSchema(t, 300),
      kind: z.enum(ADDRESS_KINDS),
      customLabel: z.string().trim(),
      isDefault: z.boolean(),
    })
    .transform(({ kind, customLabel, ...fields }) => ({
      ...fields,
      label: kind === 'other' && customLabel ? customLabel : t(`addresses.kinds.${kind}`),
    }));
}

function findUnusedKind(addresses: Address[]): AddressKind {
  const usedKinds = addresses.map(({ label }) => getAddressKind(label));
  return ADDRESS_KINDS.find((kind) => !usedKinds.includes(kind)) ?? 'other';
}

/** The arguments give only the initial values, so a later pin move never changes the input. */
export function useAddressForm(
  { lat, lng, ...draftFields }: AddressDraft,
  addresses: Address[],
  editedAddress: Address | undefined,
): AddressForm {
  const { t } = useTranslation();
  const kind = editedAddress ? getAddressKind(editedAddress.label) : findUnusedKind(addresses);

  return useForm({
    resolver: zodResolver(createSchema(t)),
    defaultValues: {
      ...draftFields,
      deliveryInstructions: editedAddress?.deliveryInstructions ?? '',
      kind,
      customLabel: editedAddress && kind === 'other' ? editedAddress.label : '',
      isDefault: editedAddress?.isDefault ?? false,
    },
  });
}
