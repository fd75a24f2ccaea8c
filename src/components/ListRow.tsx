import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconTile, type IconTileProps } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASSES = 'flex-row items-center gap-3';

interface ListRowProps extends IconTileProps {
  title: string;
  subtitle?: string;
  /** Defaults to a chevron in a row with `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  onPress,
  isDisabled,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="textMuted" />,
}: ListRowProps): ReactNode {
  const content = (
    <>
      <IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} />
      <View className="flex-1">
        <Text variant="bodyStrong" color={isDisabled ? 'textMuted' : 'text'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Touchable disabled={isDisabled} onPress={onPress} className={ROW_CLASSES}>
      {content}
    </Touchable>
  );
}
