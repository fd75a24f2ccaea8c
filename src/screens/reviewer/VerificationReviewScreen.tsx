import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import type { ScreenProps } from '../../config/routes';
import { QueryContent } from '../../features/screen/QueryContent';
import { Screen } from '../../features/screen/Screen';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { useVerification } from '../../hooks/queries/verificationReviews';
import { DecisionButtons } from './DecisionButtons';
import { SubmissionDetails } from './SubmissionDetails';
import { WaitingBadge } from './WaitingBadge';

export function VerificationReviewScreen({
  navigation,
  route,
}: ScreenProps<'VerificationReview'>): ReactNode {
  const { t } = useTranslation();
  const query = useVerification(route.params.sellerId);
  const pendingSubmission = query.data?.verification === 'pending_review' ? query.data : null;

  // The key closes an open prompt when a refetch brings a resubmission.
  const footer = pendingSubmission ? (
    <DecisionButtons
      key={pendingSubmission.submittedAt}
      submission={pendingSubmission}
      onDecided={navigation.goBack}
    />
  ) : (
    <Button label={t('reviewer.review.backToQueue')} onPress={navigation.goBack} />
  );

  return (
    <Screen
      title={t('reviewer.review.title')}
      action={pendingSubmission && <WaitingBadge submittedAt={pendingSubmission.submittedAt} />}
    >
      <QueryContent query={query} skeleton={<SubmissionSkeleton />}>
        {(submission) => (
          <ScreenScroll footer={footer} onRefresh={query.refetch}>
            {!pendingSubmission && <DecisionNotice rejectReason={submission.rejectReason} />}
            {pendingSubmission && <ResubmissionNotice submittedAt={submission.submittedAt} />}
            <SubmissionDetails submission={submission} />
          </ScreenScroll>
        )}
      </QueryContent>
    </Screen>
  );
}

function DecisionNotice({ rejectReason }: { rejectReason: string | null }): ReactNode {
  const { t } = useTranslation();
  if (rejectReason) {
    return (
      <Notice
        tone="warning"
        icon="close-circle"
        title={t('reviewer.review.alreadyRejected')}
        message={rejectReason}
      />
    );
  }
  return (
    <Notice
      tone="success"
      icon="checkmark-circle"
      title={t('reviewer.review.alreadyApproved')}
      message={t('reviewer.review.alreadyApprovedMessage')}
    />
  );
}

function ResubmissionNotice({ submittedAt }: { submittedAt: string }): ReactNode {
  const { t } = useTranslation();
  const [initialSubmittedAt] = useState(submittedAt);
  if (submittedAt === initialSubmittedAt) return null;

  return <Notice tone="info" icon="refresh-circle" message={t('reviewer.review.resubmitted')} />;
}

function SubmissionSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="flex-row gap-3">
        <SkeletonBlock className="h-56 flex-1 rounded-card" />
        <SkeletonBlock className="h-56 flex-1 rounded-card" />
      </View>
      <SkeletonBlock className="h-72 rounded-card" />
    </Skeleton>
  );
}
