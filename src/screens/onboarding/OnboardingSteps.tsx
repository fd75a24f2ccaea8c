import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { DiscardGuard } from '../../features/forms/DiscardGuard';
import { Screen } from '../../features/screen/Screen';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import type { SellerProfile } from '../../services/api/schema';
import { clearOnboardingDraft } from '../../stores/onboardingDraft';
import { DetailsStep } from './DetailsStep';
import { DocumentStep } from './DocumentStep';
import { SelfieStep } from './SelfieStep';
import { STEPS, useOnboarding, type Onboarding } from './useOnboarding';

export function OnboardingSteps({ profile }: { profile: SellerProfile }): ReactNode {
  const { t } = useTranslation();
  const onboarding = useOnboarding(profile);
  const stepIndex = STEPS.indexOf(onboarding.step);
  const title = t(`onboarding.${onboarding.step}.title`);
  const progress = t('onboarding.progress', { step: stepIndex + 1, total: STEPS.length });

  useAnnouncement(`${progress}: ${title}`);
  useBackInterceptor(stepIndex > 0, () => onboarding.setStep(STEPS[stepIndex - 1] ?? 'details'));

  return (
    <Screen
      title={title}
      action={
        <Text variant="captionStrong" color="textMuted">
          {progress}
        </Text>
      }
    >
      <View className="flex-row gap-1.5 px-4 pb-3 pt-1">
        {STEPS.map((step, index) => (
          <View
            key={step}
            className={`h-1.5 flex-1 rounded-full ${index <= stepIndex ? 'bg-primary' : 'bg-border'}`}
          />
        ))}
      </View>
      <CurrentStep onboarding={onboarding} />
      <DiscardGuard
        hasChanges={stepIndex === 0 && onboarding.hasChanges}
        onDiscard={clearOnboardingDraft}
      />
    </Screen>
  );
}

function CurrentStep({ onboarding }: { onboarding: Onboarding }): ReactNode {
  const { step, form, selfie, setStep } = onboarding;
  switch (step) {
    case 'details':
      return <DetailsStep form={form} onContinue={() => setStep('selfie')} />;
    case 'selfie':
      return <SelfieStep selfie={selfie} onContinue={() => setStep('document')} />;
    case 'document':
      return (
        <DocumentStep
          photo={onboarding.documentPhoto}
          isSubmitting={onboarding.isSubmitting}
          onChange={onboarding.setDocumentPhoto}
          onSubmit={onboarding.submitVerification}
        />
      );
  }
}
