import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from '../components/CountBadge';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import type { TabParamList } from '../config/routes';
import { useBottomInset } from '../hooks/useBottomInset';
import { TAB_BAR_HEIGHT } from '../theme/metrics';
import { useIsNarrowScreen } from '../theme/screenSize';
import { useTheme } from '../theme/ThemeProvider';

type TabName = keyof TabParamList;

const ICONS = {
  Home: 'home',
  Orders: 'receipt',
  Cart: 'cart',
  Account: 'person-circle',
  Today: 'speedometer',
  Catalog: 'pricetags',
  Bill: 'wallet',
  Verifications: 'shield-checkmark',
  UnpaidBills: 'wallet',
} as const satisfies Record<TabName, IconName>;

export function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const { shadows } = useTheme();
  const bottomInset = useBottomInset();

  return (
    <>
      <View
        className="absolute inset-x-0 bottom-0 bg-background"
        style={{ height: bottomInset + TAB_BAR_HEIGHT / 2 }}
      />
      <View
        role="tablist"
        className="absolute inset-x-3 flex-row rounded-tabBar border border-cardBorder bg-surface px-1"
        style={[shadows.floating, { bottom: bottomInset, height: TAB_BAR_HEIGHT }]}
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            isSelected={index === state.index}
            badgeCount={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </View>
    </>
  );
}

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  badgeCount: number;
  onPress: () => void;
}

function TabButton({ name, isSelected, badgeCount, onPress }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const color = isSelected ? 'onPrimaryContainer' : 'textMuted';
  // Equal widths would cut off the longest of five labels.
  const widthClass = useIsNarrowScreen() ? 'shrink grow' : 'flex-1';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      className={`items-center justify-center gap-0.5 ${widthClass}`}
    >
      <View
        className={`h-[30px] w-12 items-center justify-center rounded-full ${isSelected ? 'bg-primaryContainer' : 'bg-surface'}`}
      >
        <Icon name={isSelected ? ICONS[name] : `${ICONS[name]}-outline`} size={22} color={color} />
        <View className="absolute -right-1 -top-1">
          <CountBadge count={badgeCount} />
        </View>
      </View>
      <Text variant="tabLabel" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {t(`common.tabs.${name}`)}
      </Text>
    </Touchable>
  );
}
