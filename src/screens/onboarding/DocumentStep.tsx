import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PhotoCapture } from '../../features/photos/PhotoCapture';
import type { Photo } from '../../platform/types';
import { TermsSheet } from './TermsSheet';

interface DocumentStepProps {
  photo: Photo | null;
  isSubmitting: boolean;
  onChange: (photo: Photo | null) => void;
  onSubmit: () => void;
}

export function DocumentStep({
  photo,
  isSubmitting,
  onChange,
  onSubmit,
}: DocumentStepProps): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [isTermsSheetOpen, setIsTermsSheetOpen] = useState(false);

  return (
    <PhotoCapture
      photo={photo}
      facing="back"
      guide="frame"
      canPickFromGallery
      permissionMessage={t('onboarding.document.permission')}
      notice={
        <Notice
          tone="info"
          icon="id-card-outline"
          title={t('onboarding.document.instruction')}
          message={t('onboarding.document.advice')}
        />
      }
      isBusy={isSubmitting}
      onChange={onChange}
    >
      <Button
        label={t('onboarding.document.usePhoto')}
        isLoading={isSubmitting}
        onPress={() => setIsTermsSheetOpen(true)}
      />
      {isTermsSheetOpen && isFocused && (
        <TermsSheet
          isSubmitting={isSubmitting}
          onAgree={onSubmit}
          onClose={() => setIsTermsSheetOpen(false)}
        />
      )}
    </PhotoCapture>
  );
}
