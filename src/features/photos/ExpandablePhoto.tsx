import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { AuthenticatedPhoto, type ServerPhoto } from './AuthenticatedPhoto';
import { PhotoViewer } from './PhotoViewer';

interface ExpandablePhotoProps extends ServerPhoto {
  /** The size and the corner radius. */
  className: string;
}

/** A private photo's thumbnail. A tap opens it full screen. */
export function ExpandablePhoto({ className, ...photo }: ExpandablePhotoProps): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View className={`overflow-hidden bg-surfaceVariant ${className}`}>
      <AuthenticatedPhoto key={photo.path} {...photo}>
        <Touchable
          aria-label={t('photos.expand', { label: photo.label })}
          onPress={() => setIsExpanded(true)}
          className="absolute inset-0 items-end justify-end p-2.5"
        >
          <View className="h-9 w-9 items-center justify-center rounded-full bg-scrim">
            <Icon name="expand" size={18} color="white" />
          </View>
        </Touchable>
      </AuthenticatedPhoto>
      {isExpanded && isFocused && <PhotoViewer {...photo} onClose={() => setIsExpanded(false)} />}
    </View>
  );
}
