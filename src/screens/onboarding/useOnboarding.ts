import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmitVerification } from '../../hooks/queries/ownVerification';
import type { Photo } from '../../platform/types';
import { getFailureCode } from '../../services/api/errors';
import type { SellerProfile } from '../../services/api/schema';
import { useDetailsForm, type DetailsForm } from './useDetailsForm';
import { useSelfie, type Selfie } from './useSelfie';

export const STEPS = ['details', 'selfie', 'document'] as const;

type Step = (typeof STEPS)[number];

export interface Onboarding {
  step: Step;
  form: DetailsForm;
  selfie: Selfie;
  documentPhoto: Photo | null;
  hasChanges: boolean;
  isSubmitting: boolean;
  setStep(step: Step): void;
  setDocumentPhoto(photo: Photo | null): void;
  submitVerification(): void;
}

/** Holds the input of all three steps, so that going back or a refusal loses none of it. */
export function useOnboarding(profile: SellerProfile): Onboarding {
  const { t } = useTranslation();
  const [step, setStep] = useState<Step>('details');
  const form = useDetailsForm(profile);
  const selfie = useSelfie();
  const [documentPhoto, setDocumentPhoto] = useState<Photo | null>(null);
  const submission = useSubmitVerification();

  function openRefusedStep(error: Error): void {
    const code = getFailureCode(error);
    if (code === 'CPF_TAKEN') {
      form.setError('cpf', { message: t('errors.CPF_TAKEN') });
      setStep('details');
    } else if (code === 'INVALID_FACE_COUNT') {
      selfie.refusePhoto();
      setStep('selfie');
    }
  }

  const submitVerification = form.handleSubmit((details) => {
    if (!selfie.photo || !documentPhoto) return;
    submission.mutate(
      { ...details, selfieUri: selfie.photo.uri, documentUri: documentPhoto.uri },
      { onError: openRefusedStep },
    );
  });

  return {
    step,
    form,
    selfie,
    documentPhoto,
    hasChanges: form.formState.isDirty || selfie.photo !== null || documentPhoto !== null,
    isSubmitting: submission.isPending,
    setStep,
    setDocumentPhoto,
    submitVerification,
  };
}
