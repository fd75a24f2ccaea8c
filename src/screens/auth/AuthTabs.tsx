import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../theme/ThemeProvider';

const TABS = ['signIn', 'signUp'] as const;

export type AuthTab = (typeof TABS)[number];

interface AuthTabsProps {
  value: AuthTab;
  onChange: (tab: AuthTab) => void;
}

export function AuthTabs({ value, onChange }: AuthTabsProps): ReactNode {
  const { t } = useTranslation();
  const { shadows } = useTheme();

  return (
    <View role="tablist" className="flex-row rounded-button bg-surfaceVariant p-1">
      {TABS.map((tab) => {
        const isSelected = tab === value;
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab)}
            className={`min-h-11 flex-1 justify-center rounded-tile border ${isSelected ? 'border-cardBorder bg-surface' : 'border-surfaceVariant'}`}
            style={isSelected && shadows.card}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'text' : 'textMuted'}
              className="text-center"
            >
              {t(`auth.${tab}.action`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
