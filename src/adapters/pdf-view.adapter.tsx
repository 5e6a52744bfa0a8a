import { type ReactElement, useState } from 'react';
import { ActivityIndicator, Platform } from 'react-native';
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
  onScaleChange,
  onLinkPress,
  onError,
}: PdfViewProps): ReactElement {
  const backgroundColor = useThemeColor('border');
  const spinnerColor = useThemeColor('primary');
  const [appliedScale, setAppliedScale] = useState(scale);
  const [isLoading, setIsLoading] = useState(true);

  // Android reloads the document on each change of `scale`, and overlapping loads can crash.
  if (!isLoading && scale !== appliedScale) {
    setAppliedScale(scale);
    setIsLoading(Platform.OS === 'android');
  }

  function handleLoadComplete(pageCount: number): void {
    setIsLoading(false);
    onLoad(pageCount);
  }

  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH_POLICY}
      spacing={PAGE_SPACING}
      scale={appliedScale}
      maxScale={maxScale}
      style={{ flex: 1, backgroundColor }}
      renderActivityIndicator={() => <ActivityIndicator color={spinnerColor} />}
      onLoadComplete={handleLoadComplete}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      onScaleChanged={onScaleChange}
      onPressLink={onLinkPress}
      onError={onError}
    />
  );
}
