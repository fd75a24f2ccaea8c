import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../components/useAnnouncement';
import { LocalPhoto } from '../../features/photos/LocalPhoto';
import { Screen } from '../../features/screen/Screen';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { useIsSendingProof, useSendProof } from '../../hooks/queries/unsentProof';
import { useIsConnected } from '../../hooks/useIsConnected';
import type { UnsentProof } from '../../services/unsentProof';

/** A delivery whose proof is stored on the phone and not yet confirmed by the server. */
export function ProofUpload({ proof }: { proof: UnsentProof }): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const isSending = useIsSendingProof();
  const sendProof = useSendProof();
  const state = isSending ? 'sending' : 'waiting';
  useAnnouncement(t('delivery.upload.waiting.title'));

  return (
    <Screen title={t('delivery.proof.title')}>
      <ScreenScroll
        footer={
          <Button
            label={t(isSending ? 'delivery.upload.sendingNow' : 'delivery.upload.sendNow')}
            size="large"
            isDisabled={!isConnected}
            isLoading={isSending}
            onPress={() => sendProof.mutate(proof)}
          />
        }
      >
        <Notice
          tone={isSending ? 'info' : 'warning'}
          icon="cloud-upload"
          title={t(`delivery.upload.${state}.title`)}
          message={t(`delivery.upload.${state}.message`)}
        />
        <LocalPhoto uri={proof.photoUri} />
      </ScreenScroll>
    </Screen>
  );
}
