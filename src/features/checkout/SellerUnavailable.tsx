import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ArtworkName } from '../../components/Artwork';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { IconName } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { useOpenTab } from '../../hooks/useOpenTab';
import { getFirstName } from '../../utils/names';
import type { Unavailability } from './checkOrder';

const APPEARANCES: Record<Unavailability, { icon: IconName; artwork: ArtworkName }> = {
  notFound: { icon: 'close-circle', artwork: 'map' },
  offline: { icon: 'moon', artwork: 'stopwatch' },
  busy: { icon: 'time', artwork: 'scooter' },
  outOfStock: { icon: 'alert-circle', artwork: 'emptyCart' },
};

interface SellerUnavailableProps {
  reason: Unavailability;
  sellerName: string;
  /** Runs before Home opens with the other sellers. */
  onLeave?: () => void;
}

function useUnavailabilityContent({ reason, sellerName, onLeave }: SellerUnavailableProps): {
  texts: { title: string; message: string };
  action: { label: string; onPress: () => void };
} {
  const { t } = useTranslation();
  const openTab = useOpenTab();

  function openHome(): void {
    onLeave?.();
    openTab('Home');
  }

  return {
    texts: {
      title: t(`checkout.unavailable.${reason}.title`, { name: getFirstName(sellerName) }),
      message: t(`checkout.unavailable.${reason}.message`),
    },
    action: { label: t('checkout.seeOtherSellers'), onPress: openHome },
  };
}

/** Takes the place of a footer's main action. */
export function SellerUnavailableNotice(props: SellerUnavailableProps): ReactNode {
  const { texts, action } = useUnavailabilityContent(props);
  return (
    <>
      <Notice tone="warning" icon={APPEARANCES[props.reason].icon} {...texts} />
      <Button {...action} />
    </>
  );
}

export function SellerUnavailableDialog({
  onClose,
  ...props
}: SellerUnavailableProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { texts, action } = useUnavailabilityContent(props);

  function handleConfirm(): void {
    onClose();
    action.onPress();
  }

  return (
    <ConfirmDialog
      {...texts}
      artwork={APPEARANCES[props.reason].artwork}
      confirmLabel={action.label}
      cancelLabel={t('common.notNow')}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
