import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

import type { Photo } from '@/domain/finding';
import { useServices } from '@/services/ServicesContext';
import { IconButton } from '@/shared/components/IconButton';
import { createStyles } from '@/shared/theme/createStyles';

const MAX_ZOOM = 4;
const PAGE_GAP = 16;

interface Size {
  width: number;
  height: number;
}

interface PhotoPagerProps {
  photos: Photo[];
  /** Changes only through `onIndexChange`. */
  index: number;
  onIndexChange: (index: number) => void;
}

/** Pages on a swipe or a button, and zooms on a pinch or a double tap. */
export function PhotoPager({ photos, index, onIndexChange }: PhotoPagerProps): ReactElement {
  const { t } = useTranslation('camera');
  const styles = useStyles();
  const gallery = useRef<GalleryRefType>(null);
  const [pageSize, setPageSize] = useState<Size>({ width: 0, height: 0 });

  function showPage(nextIndex: number): void {
    gallery.current?.setIndex(nextIndex);
    onIndexChange(nextIndex);
  }

  return (
    <View style={styles.pager} onLayout={({ nativeEvent }) => setPageSize(nativeEvent.layout)}>
      <Gallery
        ref={gallery}
        data={photos}
        initialIndex={index}
        onIndexChange={onIndexChange}
        keyExtractor={({ id }) => id}
        renderItem={(photo) => <PhotoPage photo={photo} pageSize={pageSize} />}
        // Keeps at most three full-size bitmaps in memory.
        windowSize={3}
        maxScale={MAX_ZOOM}
        gap={PAGE_GAP}
        tapOnEdgeToItem={false}
      />
      {index > 0 && (
        <IconButton
          icon="chevron-left"
          variant="neutral"
          label={t('viewer.previous')}
          onPress={() => showPage(index - 1)}
          style={styles.previousButton}
        />
      )}
      {index < photos.length - 1 && (
        <IconButton
          icon="chevron-right"
          variant="neutral"
          label={t('viewer.next')}
          onPress={() => showPage(index + 1)}
          style={styles.nextButton}
        />
      )}
    </View>
  );
}

function PhotoPage({ photo, pageSize }: { photo: Photo; pageSize: Size }): ReactElement {
  const { files } = useServices().device;
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  const path = files.getSizeBytes(photo.path) === null ? photo.thumbnailPath : photo.path;
  return (
    <Image
      testID="photo-page"
      source={{ uri: files.getUri(path) }}
      accessibilityLabel=""
      contentFit="contain"
      cachePolicy="none"
      // A bitmap downscaled to the view would blur when zoomed.
      allowDownscaling={false}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={fitContainer(aspectRatio, pageSize)}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  pager: { flex: 1 },
  previousButton: { position: 'absolute', left: spacing.lg, bottom: spacing.lg },
  nextButton: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
}));
