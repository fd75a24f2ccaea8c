import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import { isValidLicensePlate } from '@brazilian-utils/brazilian-utils/is-valid-license-plate';
import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  createNameSchema,
  createOptionalTextSchema,
  createPhoneSchema,
} from '../../features/forms/fieldSchemas';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { SellerProfile } from '../../services/api/schema';
import { useOnboardingDraftStore, type SellerDetails } from '../../stores/onboardingDraft';
import { formatCpf } from '../../utils/cpf';
import { formatPhone } from '../../utils/phone';

const MAX_ANP_NUMBER_LENGTH = 30;

export type DetailsForm = UseFormReturn<SellerDetails>;

function createDetailsSchema(t: TFunction): z.ZodType<SellerDetails, SellerDetails> {
  return z.object({
    name: createNameSchema(t),
    cpf: z
      .string()
      .min(1, t('common.validation.required'))
      .refine((cpf) => isValidCpf(cpf), t('onboarding.details.invalidCpf')),
    phone: createPhoneSchema(t),
    vehicle: z.enum(['motorcycle', 'car', 'other']),
    vehiclePlate: z
      .string()
      .trim()
      .refine(
        (plate) => !plate || isValidLicensePlate(plate),
        t('onboarding.details.invalidPlate'),
      ),
    anpAuthorizationNumber: createOptionalTextSchema(t, MAX_ANP_NUMBER_LENGTH),
  });
}

/** Starts with the draft, or else with the account's name and phone and the data last submitted. */
export function useDetailsForm(profile: SellerProfile): DetailsForm {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const form = useForm({
    resolver: zodResolver(createDetailsSchema(t)),
    mode: 'onTouched',
    defaultValues: {
      name: user.name,
      cpf: formatCpf(profile.cpf ?? ''),
      phone: formatPhone(user.phone),
      vehicle: profile.vehicle,
      vehiclePlate: profile.vehiclePlate ?? '',
      anpAuthorizationNumber: profile.anpAuthorizationNumber ?? '',
      ...useOnboardingDraftStore.getState().details,
    },
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => useOnboardingDraftStore.setState({ details: values }),
      }),
    [subscribe],
  );
  return form;
}
