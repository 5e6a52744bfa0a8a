import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { useCopyText } from '@/hooks/use-copy-text';

export function RecipientCard({ name, address }: { name?: string; address: string }): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();

  return (
    <RowGroup>
      <ListRow
        title={t('contact.recipient.title', { name: name ?? t('contact.recipient.defaultName') })}
        subtitle={address}
        leading={<IconTile icon={Mail} />}
        className="pr-1"
        trailing={
          <IconButton
            icon={Copy}
            iconSize={20}
            color="primary"
            label={t('contact.recipient.copy', { address })}
            onPress={() => copyText(address, t('contact.addressCopied'))}
          />
        }
      />
    </RowGroup>
  );
}
