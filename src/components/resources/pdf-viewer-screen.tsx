import { useNavigation } from 'expo-router';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/screen-header';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useAdapters } from '@/hooks/use-application';
import { useOpenLink } from '@/hooks/use-open-link';

import { MAX_SCALE, MIN_SCALE, usePdfZoom } from './use-pdf-zoom';

const SCALE_STEP = 0.5;

type PdfViewerScreenProps = { title: string; fileName: string; onError: (error: unknown) => void };

export function PdfViewerScreen({ title, fileName, onError }: PdfViewerScreenProps): ReactElement {
  const { t } = useTranslation();
  const { PdfView, pdfFiles } = useAdapters();
  const openLink = useOpenLink();
  const [pageCount, setPageCount] = useState(0);
  const [pageNumber, setPageNumber] = useState(1);
  const { requestedScale, currentScale, changeScale, handleScaleChange } = usePdfZoom();
  const navigation = useNavigation();

  function handleLinkPress(url: string): void {
    // 'navigate' would reuse this screen for another PDF. The focus check ignores a second tap.
    if (navigation.isFocused()) openLink(url, 'push');
  }

  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={
        <View className="-my-2 -mr-2 flex-row items-center">
          <Text variant="emphasis" className="flex-1">
            {pageCount > 0
              ? t('resources.viewer.page', { pageNumber, pageCount })
              : t('resources.viewer.opening')}
          </Text>
          <IconButton
            icon={ZoomOut}
            label={t('resources.viewer.zoomOut')}
            disabled={currentScale <= MIN_SCALE}
            onPress={() => changeScale(-SCALE_STEP)}
          />
          <IconButton
            icon={ZoomIn}
            label={t('resources.viewer.zoomIn')}
            disabled={currentScale >= MAX_SCALE}
            onPress={() => changeScale(SCALE_STEP)}
          />
        </View>
      }
    >
      <PdfView
        uri={pdfFiles.getFileUri(fileName)}
        title={title}
        scale={requestedScale}
        maxScale={MAX_SCALE}
        onLoad={setPageCount}
        onPageChange={setPageNumber}
        onScaleChange={handleScaleChange}
        onLinkPress={handleLinkPress}
        onError={onError}
      />
    </Screen>
  );
}
