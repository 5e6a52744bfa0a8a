import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import type { DeploymentFormValues } from '@/domain/deployment-form';
import { useAdapters, useAppStore } from '@/hooks/use-application';
import { usePendingAction } from '@/hooks/use-pending-action';
import { logError } from '@/lib/logger';

function Thumbnail({ uri }: { uri: string }): ReactElement {
  return (
    <View aria-hidden className="size-10 overflow-hidden rounded-md">
      <Image source={uri} cachePolicy="none" style={StyleSheet.absoluteFill} />
    </View>
  );
}

export function PhotoField({ control }: { control: Control<DeploymentFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { photos } = useAdapters();
  const showToast = useAppStore('toasts', (state) => state.showToast);
  const { field } = useController({ control, name: 'photoUri' });

  const { startAction: pickPhoto } = usePendingAction(async () => {
    try {
      const uri = await photos.pickPhoto();
      if (uri) field.onChange(uri);
    } catch (error) {
      logError('pickPhoto failed', error);
      showToast(t('clock.photo.failed'));
    }
  });

  return (
    <RowGroup>
      <ListRow
        title={t('clock.photo.title')}
        subtitle={t(field.value ? 'clock.photo.change' : 'clock.photo.choose')}
        leading={field.value ? <Thumbnail uri={field.value} /> : <IconTile icon={ImageIcon} />}
        onPress={pickPhoto}
      />
      {field.value !== null && (
        <ListRow
          title={t('clock.photo.remove')}
          leading={<IconTile icon={ImageOff} />}
          trailing={null}
          onPress={() => field.onChange(null)}
        />
      )}
    </RowGroup>
  );
}
