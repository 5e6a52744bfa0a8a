import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { Office } from '@/domain/content/item-schemas';

import { useFamilyLinePhone } from './use-family-line-phone';

type CallButtonProps = {
  office?: Office;
  className?: string;
  onCall: (phoneNumber: string) => void;
};

/** Calls `office`, or the Family Information Line when there is no office or it has no phone. */
export function CallButton({ office, className, onCall }: CallButtonProps): ReactElement {
  const { t } = useTranslation();
  const familyLinePhone = useFamilyLinePhone();

  return (
    <Button
      icon={Phone}
      label={t(office?.phone ? 'offices.call' : 'offices.familyLine.call')}
      aria-label={office?.phone && t('offices.callOffice', { name: office.name })}
      className={className}
      onPress={() => onCall(office?.phone ?? familyLinePhone)}
    />
  );
}
