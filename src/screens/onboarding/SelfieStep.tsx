import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PhotoCapture } from '../../features/photos/PhotoCapture';
import { useIsConnected } from '../../hooks/useIsConnected';
import type { Selfie } from './useSelfie';

interface SelfieStepProps {
  selfie: Selfie;
  onContinue: () => void;
}

export function SelfieStep({ selfie, onContinue }: SelfieStepProps): ReactNode {
  const { t } = useTranslation();
  const refusal = selfie.wasRefused ? t('errors.INVALID_FACE_COUNT') : undefined;

  return (
    <PhotoCapture
      photo={selfie.photo}
      facing="front"
      guide="oval"
      permissionMessage={t('onboarding.selfie.permission')}
      notice={
        <Notice
          tone={refusal ? 'error' : 'info'}
          icon={refusal ? 'alert-circle' : 'happy-outline'}
          title={refusal ?? t('onboarding.selfie.instruction')}
          message={t('onboarding.selfie.advice')}
        />
      }
      isBusy={selfie.checkStatus === 'pending'}
      onChange={selfie.changePhoto}
    >
      <SelfieAction selfie={selfie} onContinue={onContinue} />
    </PhotoCapture>
  );
}

/** "Continue" appears only once the face check has passed. */
function SelfieAction({ selfie, onContinue }: SelfieStepProps): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const isChecking = selfie.checkStatus === 'pending';

  if (selfie.checkStatus === 'success') {
    return (
      <>
        <Notice tone="success" icon="checkmark-circle" message={t('onboarding.selfie.passed')} />
        <Button label={t('common.continue')} onPress={onContinue} />
      </>
    );
  }
  return (
    <Button
      label={t(isChecking ? 'onboarding.selfie.checking' : 'onboarding.selfie.checkAgain')}
      isLoading={isChecking}
      isDisabled={!isConnected}
      onPress={() => selfie.changePhoto(selfie.photo)}
    />
  );
}
