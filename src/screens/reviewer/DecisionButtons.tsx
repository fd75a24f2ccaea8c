import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import {
  useReviewVerification,
  type ReviewDecision,
} from '../../hooks/queries/verificationReviews';
import { useIsConnected } from '../../hooks/useIsConnected';
import type { Verification } from '../../services/api/schema';
import { playSuccessHaptic, showToast } from '../../services/feedback';
import { getFirstName } from '../../utils/names';
import { RejectionSheet, useRejectionForm } from './RejectionSheet';

interface DecisionButtonsProps {
  submission: Verification;
  onDecided: () => void;
}

export function DecisionButtons({ submission, onDecided }: DecisionButtonsProps): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const review = useReviewVerification(submission);
  // The form outlives its sheet, so closing the sheet to check a photo keeps the typed reason.
  const rejectionForm = useRejectionForm();
  const [prompt, setPrompt] = useState<'approval' | 'rejection' | null>(null);
  const name = getFirstName(submission.name);

  function sendDecision(decision: ReviewDecision): void {
    review.mutate(decision, {
      onSuccess() {
        playSuccessHaptic();
        showToast('success', t(`reviewer.decided.${decision.verification}`, { name }));
        onDecided();
      },
    });
  }

  return (
    <View className="flex-row gap-2">
      <Button
        label={t('reviewer.rejection.action')}
        variant="destructiveOutline"
        className="flex-[2]"
        isDisabled={!isConnected}
        onPress={() => setPrompt('rejection')}
      />
      <Button
        label={t('reviewer.approval.action')}
        variant="success"
        className="flex-[3]"
        isDisabled={!isConnected}
        onPress={() => setPrompt('approval')}
      />
      {prompt === 'approval' && (
        <ConfirmDialog
          artwork="approved"
          title={t('reviewer.approval.title', { name })}
          message={t('reviewer.approval.message')}
          confirmLabel={t('reviewer.approval.confirm')}
          isLoading={review.isPending}
          onConfirm={() => sendDecision({ verification: 'approved' })}
          onCancel={() => setPrompt(null)}
        />
      )}
      {prompt === 'rejection' && (
        <RejectionSheet
          form={rejectionForm}
          isLoading={review.isPending}
          onSubmit={(reason) => sendDecision({ verification: 'rejected', reason })}
          onClose={() => setPrompt(null)}
        />
      )}
    </View>
  );
}
