import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TONES } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/touchable';
import { useCurrentStage } from '@/hooks/use-deployment';
import { useIsTextLarge } from '@/hooks/use-environment';
import { useStageTips } from '@/hooks/use-stage-tips';
import { mergeClassNames } from '@/lib/class-names';

const FEATURES = [
  { name: 'tips', icon: Lightbulb, tone: 'primary' },
  { name: 'checklists', icon: ListChecks, tone: 'primary' },
  { name: 'resources', icon: BookOpen, tone: 'primary' },
  { name: 'offices', icon: MapPin, tone: 'primary' },
  { name: 'parcels', icon: Package, tone: 'primary' },
  { name: 'events', icon: CalendarDays, tone: 'primary' },
  { name: 'contact', icon: Mail, tone: 'primary' },
  { name: 'help', icon: LifeBuoy, tone: 'accent' },
] as const;

export function FeatureGrid(): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const unreadCount = useStageTips(useCurrentStage()).unreadTips.length;

  return (
    <View className="-mx-1 flex-row flex-wrap gap-y-2.5">
      {FEATURES.map(({ name, icon, tone }) => {
        const hasDot = name === 'tips' && unreadCount > 0;
        const label = t(`home.features.${name}`);
        return (
          <Touchable
            key={name}
            aria-label={hasDot ? t('home.unreadTips', { count: unreadCount }) : label}
            className={mergeClassNames('gap-1', isTextLarge ? 'w-1/2' : 'w-1/4')}
            onPress={() => router.navigate(`/${name}`)}
          >
            <View
              className={mergeClassNames(
                'mx-1 h-14 items-center justify-center rounded-lg',
                TONES[tone].containerClassName,
              )}
            >
              <Icon icon={icon} color={TONES[tone].iconColor} size={24} />
              {hasDot && (
                <View className="absolute -top-1 -right-1 size-4.5 rounded-full border-[3px] border-background bg-accent" />
              )}
            </View>
            <Text variant="label" className="text-center text-[0.8125rem] leading-snug">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
