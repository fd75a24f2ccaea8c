import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { TabScreenProps } from '../../config/routes';
import { useVerificationQueue } from '../../hooks/queries/verificationReviews';
import type { Verification } from '../../services/api/schema';
import { joinDetails } from '../../utils/text';
import { QueueScreen } from './QueueScreen';
import { WaitingBadge } from './WaitingBadge';

export function VerificationQueueScreen({
  navigation,
}: TabScreenProps<'Verifications'>): ReactNode {
  const query = useVerificationQueue();
  return (
    <QueueScreen
      name="verifications"
      query={query}
      emptyArtwork="approved"
      getKey={({ sellerId }) => sellerId}
      renderCard={(submission) => (
        <SubmissionCard
          submission={submission}
          onPress={() =>
            navigation.navigate('VerificationReview', { sellerId: submission.sellerId })
          }
        />
      )}
    />
  );
}

interface SubmissionCardProps {
  submission: Verification;
  onPress: () => void;
}

function SubmissionCard({ submission, onPress }: SubmissionCardProps): ReactNode {
  const { t } = useTranslation();
  const { name, vehicle, vehiclePlate, submittedAt } = submission;
  return (
    <Card className="flex-row items-center gap-3 p-4" onPress={onPress}>
      <Avatar name={name} isLarge />
      <View className="flex-1 items-start">
        <Text variant="subtitle">{name}</Text>
        <Text variant="caption" color="textMuted" className="pb-1.5">
          {joinDetails(t(`common.vehicles.${vehicle}`), vehiclePlate)}
        </Text>
        <WaitingBadge submittedAt={submittedAt} />
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Card>
  );
}
