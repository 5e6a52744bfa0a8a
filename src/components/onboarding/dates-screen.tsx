import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeploymentDateField } from '@/components/clock/deployment-date-field';
import { useDeploymentForm } from '@/components/clock/use-deployment-form';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import type { Role } from '@/domain/deployment';
import type { DeploymentFormValues } from '@/domain/deployment-form';
import { useAppStore } from '@/hooks/use-application';
import { useWrite } from '@/hooks/use-write';

import { OnboardingStep } from './onboarding-step';

export function DatesScreen({ role }: { role: Role }): ReactElement {
  const { t } = useTranslation();
  const awaitWrite = useWrite();
  const saveDeployment = useAppStore('deployment', (state) => state.saveDeployment);
  const updatePreferences = useAppStore('profile', (state) => state.updatePreferences);
  const { control, formState, handleSubmit } = useDeploymentForm(null, role);

  async function finishOnboarding(values: DeploymentFormValues): Promise<void> {
    await saveDeployment(values);
    await updatePreferences({ isOnboarded: true });
  }

  const submitForm = handleSubmit((values) => awaitWrite(finishOnboarding(values)));

  return (
    <OnboardingStep
      stepNumber={2}
      // Skip would discard a picked date.
      canSkip={!formState.isDirty}
      title={t('onboarding.dates.title')}
      description={t('onboarding.dates.description')}
      footer={<Button label={t('common.save')} onPress={() => void submitForm()} />}
    >
      <DeploymentDateField control={control} name="startAt" />
      <DeploymentDateField control={control} name="returnAt" />
      <Banner icon={ShieldCheck} tone="primary" message={t('onboarding.dates.privacy')} />
    </OnboardingStep>
  );
}
