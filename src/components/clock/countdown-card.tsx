import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAppStore } from '@/hooks/use-application';
import { useCurrentStage } from '@/hooks/use-deployment';

import { Clock } from './clock';
import { ClockBackdrop } from './clock-backdrop';
import { ModeIndicator } from './mode-indicator';
import { SetDatesPrompt } from './set-dates-prompt';
import { StageProgress } from './stage-progress';

function openClockSettings(): void {
  router.navigate('/clock-settings');
}

function ChangeDateButton({ label }: { label: string }): ReactElement {
  return (
    <Touchable className="justify-center self-start" onPress={openClockSettings}>
      <View className="rounded-2xl bg-lamp px-3.5 py-2">
        <Text variant="label" className="font-bold text-night">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function CountdownCard(): ReactElement {
  const { t } = useTranslation();
  const deployment = useAppStore('deployment', (state) => state.deployment);
  const stage = useCurrentStage();

  if (!deployment?.startAt && !deployment?.returnAt) {
    return (
      <ClockBackdrop>
        <SetDatesPrompt onPress={openClockSettings} />
      </ClockBackdrop>
    );
  }

  return (
    <ClockBackdrop>
      <View className="min-h-73">
        <Clock deployment={deployment} />
        <View className="gap-2.5 px-5 pb-3">
          {!deployment.returnAt && <ChangeDateButton label={t('clock.addReturnDate')} />}
          {stage === 'reunion' && <ChangeDateButton label={t('clock.notHomeYet')} />}
          <StageProgress />
          <ModeIndicator deployment={deployment} />
        </View>
      </View>
      <Touchable
        aria-label={t('clock.settingsTitle')}
        className="absolute top-1.5 right-2 items-center justify-center"
        onPress={openClockSettings}
      >
        <View className="size-9 items-center justify-center rounded-full bg-night-foreground/15">
          <Icon icon={SlidersHorizontal} color="night-foreground" size={18} />
        </View>
      </Touchable>
    </ClockBackdrop>
  );
}
