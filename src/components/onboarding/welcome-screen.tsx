import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { NightScene } from '@/components/ui/night-scene';
import { Text } from '@/components/ui/text';

import { SkipButton } from './skip-button';

const FEATURES = [
  { name: 'countdown', icon: Hourglass },
  { name: 'guidance', icon: Lightbulb },
  { name: 'privacy', icon: ShieldCheck },
] as const;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <Screen
      header={null}
      footer={
        <>
          <Button
            label={t('onboarding.start')}
            onPress={() => router.navigate('/onboarding/role')}
          />
          <SkipButton />
        </>
      }
    >
      {isFocused && <StatusBar style="light" />}
      <View className="bg-night" style={{ height: insets.top }} />
      <ScrollView bounces={false} contentContainerClassName="grow">
        <View className="grow justify-center gap-2 px-6 pt-3 pb-38">
          <NightScene />
          <Text
            role="heading"
            allowFontScaling={false}
            className="font-extrabold text-[40px] tracking-tight text-night-foreground"
          >
            {t('common.appName')}
          </Text>
          <Text variant="reading" className="max-w-72 text-night-muted">
            {t('onboarding.tagline')}
          </Text>
        </View>
        <View className="gap-1 px-2.5 py-3">
          {FEATURES.map(({ name, icon }) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} />}
              title={t(`onboarding.features.${name}.title`)}
              subtitle={t(`onboarding.features.${name}.description`)}
            />
          ))}
        </View>
      </ScrollView>
    </Screen>
  );
}
