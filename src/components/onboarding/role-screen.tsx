import { router } from 'expo-router';
import Backpack from 'lucide-react-native/icons/backpack';
import HouseHeart from 'lucide-react-native/icons/house-heart';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RadioIndicator } from '@/components/ui/radio-row';
import { type Role, ROLES } from '@/domain/deployment';
import { mergeClassNames } from '@/lib/class-names';

import { OnboardingStep } from './onboarding-step';

const ROLE_ICONS = { family: HouseHeart, member: Backpack };

export function RoleScreen(): ReactElement {
  const { t } = useTranslation();
  const [selectedRole, setSelectedRole] = useState<Role>('family');

  return (
    <OnboardingStep
      stepNumber={1}
      title={t('onboarding.role.title')}
      description={t('onboarding.role.description')}
      footer={
        <Button
          label={t('onboarding.continue')}
          onPress={() =>
            router.navigate({ pathname: '/onboarding/dates', params: { role: selectedRole } })
          }
        />
      }
    >
      <View role="radiogroup" aria-label={t('onboarding.role.title')} className="gap-3">
        {ROLES.map((role) => (
          <ListRow
            key={role}
            role="radio"
            aria-checked={role === selectedRole}
            title={t(`common.roles.${role}`)}
            subtitle={t(`onboarding.role.${role}`)}
            leading={<IconTile icon={ROLE_ICONS[role]} isLarge />}
            trailing={<RadioIndicator isSelected={role === selectedRole} />}
            className={mergeClassNames(
              'gap-4 rounded-lg border bg-card p-4',
              role === selectedRole ? 'border-primary' : 'border-border',
            )}
            onPress={() => setSelectedRole(role)}
          />
        ))}
      </View>
    </OnboardingStep>
  );
}
