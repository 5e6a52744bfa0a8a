import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/screen-header';
import { ScrollBody } from '@/components/layout/scroll-body';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';

import { SkipButton } from './skip-button';

const STEP_COUNT = 2;

type OnboardingStepProps = {
  stepNumber: number;
  title: string;
  description: string;
  canSkip?: boolean;
  footer: ReactNode;
  children: ReactNode;
};

export function OnboardingStep({
  stepNumber,
  title,
  description,
  canSkip = true,
  footer,
  children,
}: OnboardingStepProps): ReactElement {
  const { t } = useTranslation();
  const stepLabel = t('onboarding.step', { stepNumber, stepCount: STEP_COUNT });

  return (
    <Screen header={<StackHeader>{canSkip && <SkipButton />}</StackHeader>} footer={footer}>
      <ScrollBody>
        <ProgressBar ratio={stepNumber / STEP_COUNT} label={stepLabel} className="h-1.5" />
        <View className="gap-1.5 pb-2">
          <Text variant="label" className="text-primary">
            {stepLabel}
          </Text>
          <Text role="heading" variant="screenTitle">
            {title}
          </Text>
          <Text className="text-muted-foreground">{description}</Text>
        </View>
        {children}
      </ScrollBody>
    </Screen>
  );
}
