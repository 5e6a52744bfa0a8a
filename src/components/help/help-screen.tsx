import Headset from 'lucide-react-native/icons/headset';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/screen-header';
import { ScrollBody } from '@/components/layout/scroll-body';
import { Section } from '@/components/ui/section';
import { EMERGENCY_NUMBER, SUICIDE_CRISIS_NUMBER } from '@/domain/help-lines';
import { useHelpLines } from '@/hooks/use-help-lines';
import { usePhoneActions } from '@/hooks/use-phone-actions';

import { HelpLineCard } from './help-line-card';

export function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  const helpLines = useHelpLines();
  const phoneActions = usePhoneActions();

  return (
    <Screen header={<StackHeader title={t('help.title')} />}>
      <ScrollBody>
        <HelpLineCard
          line={{
            name: t('help.emergency.name'),
            description: t('help.emergency.description'),
            phone: EMERGENCY_NUMBER,
          }}
          icon={Siren}
          tone="destructive"
          buttonVariant="destructive"
          phoneActions={phoneActions}
        />
        <HelpLineCard
          line={{
            name: t('help.suicideCrisis.name'),
            description: t('help.suicideCrisis.description'),
            phone: SUICIDE_CRISIS_NUMBER,
            smsNumber: SUICIDE_CRISIS_NUMBER,
          }}
          icon={HeartHandshake}
          tone="accent"
          buttonVariant="primary"
          phoneActions={phoneActions}
        />
        <Section title={t('help.supportLines')}>
          {helpLines.map((line) => (
            <HelpLineCard key={line.id} line={line} icon={Headset} phoneActions={phoneActions} />
          ))}
        </Section>
      </ScrollBody>
      {phoneActions.fallbackSheet}
    </Screen>
  );
}
