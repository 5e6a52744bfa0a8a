import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import Pdf from 'react-native-pdf';

import { useThemeColor } from '@/hooks/use-theme-color';
import type { PdfViewProps } from '@/types/pdf';

const FIT_WIDTH_POLICY = 0;
const PAGE_SPACING = 12;

export function PdfView({
  uri,
  scale,
  maxScale,
  onLoad,
  onPageChange,
  onLinkPress,
  onError,
}: PdfViewProps): ReactElement {
  const backgroundColor = useThemeColor('border');
  const spinnerColor = useThemeColor('primary');

  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH_POLICY}
      spacing={PAGE_SPACING}
      scale={scale}
      maxScale={maxScale}
      style={{ flex: 1, backgroundColor }}
      renderActivityIndicator={() => <ActivityIndicator color={spinnerColor} />}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      onPressLink={onLinkPress}
      onError={onError}
    />
  );
}
