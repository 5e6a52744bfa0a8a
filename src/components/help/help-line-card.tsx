import type { LucideIcon } from 'lucide-react-native';
import Globe from 'lucide-react-native/icons/globe';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonVariant } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/components/ui/tones';
import type { HelpLine } from '@/domain/content/item-schemas';
import { preventHyphenBreaks } from '@/domain/text-normalization';
import { useIsTextLarge } from '@/hooks/use-environment';
import type { PhoneActions } from '@/hooks/use-phone-actions';

type HelpLineCardProps = {
  line: Omit<HelpLine, 'id'>;
  icon: LucideIcon;
  tone?: Tone;
  buttonVariant?: ButtonVariant;
  phoneActions: PhoneActions;
};

export function HelpLineCard({
  line: { name, description, phone, internationalPhone, smsNumber, smsKeyword },
  icon,
  tone,
  buttonVariant = 'secondary',
  phoneActions: { callNumber, textNumber },
}: HelpLineCardProps): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();

  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row gap-3">
        {!isTextLarge && <IconTile icon={icon} tone={tone} />}
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="emphasis" className="leading-snug">
            {name}
          </Text>
          <Text variant="secondary">{description}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <PhoneButton
          label={t('help.call', { phoneNumber: phone })}
          icon={Phone}
          variant={buttonVariant}
          accessibilityHint={name}
          onPress={() => callNumber(phone)}
        />
        {smsNumber ? (
          <PhoneButton
            label={
              smsKeyword
                ? t('help.textKeyword', { phoneNumber: smsNumber, keyword: smsKeyword })
                : t('help.text', { phoneNumber: smsNumber })
            }
            icon={MessageCircle}
            variant={buttonVariant}
            accessibilityHint={name}
            onPress={() => textNumber(smsNumber, smsKeyword)}
          />
        ) : null}
        {internationalPhone ? (
          <PhoneButton
            label={t('help.callFromAbroad', { phoneNumber: internationalPhone })}
            icon={Globe}
            variant="outline"
            accessibilityHint={name}
            onPress={() => callNumber(internationalPhone)}
          />
        ) : null}
      </View>
    </Card>
  );
}

/** A button whose `label` wraps before its phone number, never at one of the number's hyphens. */
function PhoneButton({ label, ...props }: ComponentProps<typeof Button>): ReactElement {
  return (
    <Button
      label={preventHyphenBreaks(label)}
      aria-label={label}
      className="max-w-full grow px-2"
      {...props}
    />
  );
}
