import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorText } from '../../../i18n/error-text';
import { MediaThumbnail } from '../bubbles/MediaThumbnail';
import { useMediaUri } from '../use-media';
import { PageFooter, RetryNotice } from './PageFooter';
import { type PageProps, ZoomableView } from './ZoomableView';

export function PhotoPage({ showsControls, ...props }: PageProps & { showsControls: boolean }): ReactNode {
  const { attachment, message } = props.item;
  const { uri, error, startDownload } = useMediaUri(attachment, 'original');
  return (
    <>
      <ZoomableView {...props}>
        <MediaThumbnail attachment={attachment} contentFit="contain" />
        <Image
          source={uri}
          contentFit="contain"
          cachePolicy="none"
          allowDownscaling={!props.isZoomed}
          style={StyleSheet.absoluteFill}
        />
      </ZoomableView>
      {showsControls && (
        <PageFooter message={message}>
          {error !== undefined && <RetryNotice text={getErrorText(error)} onRetry={startDownload} />}
        </PageFooter>
      )}
    </>
  );
}
