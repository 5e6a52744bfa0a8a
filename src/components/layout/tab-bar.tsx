import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import House from 'lucide-react-native/icons/house';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { mergeClassNames } from '@/lib/class-names';

const TABS = [
  { routeName: 'index', icon: House, labelKey: 'common.tabs.home' },
  { routeName: 'tips', icon: Lightbulb, labelKey: 'common.tabs.tips' },
  { routeName: 'checklists', icon: ListChecks, labelKey: 'common.tabs.checklists' },
  { routeName: 'more', icon: Ellipsis, labelKey: 'common.tabs.more' },
] as const;

// React Native maps `tab` to no VoiceOver trait.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const MAX_FONT_SCALE = 1.3;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View
      testID="tab-bar"
      role="tablist"
      className="flex-row border-t border-border bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ routeName, icon, labelKey }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        return (
          <Touchable
            key={routeName}
            role={TAB_ROLE}
            aria-selected={isSelected}
            className="flex-1 items-center gap-0.5 pt-2 pb-1.5"
            onPress={() => navigation.navigate(routeName)}
          >
            <View
              className={mergeClassNames(
                'h-8 w-15 items-center justify-center rounded-full',
                isSelected ? 'bg-primary-container' : 'bg-card',
              )}
            >
              <Icon icon={icon} size={22} color={isSelected ? 'primary' : 'muted-foreground'} />
            </View>
            <Text
              variant="caption"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className={mergeClassNames(
                'text-[12px]',
                isSelected ? 'font-bold text-primary' : 'text-muted-foreground',
              )}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
