import { Image } from 'expo-image';
import { useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

import type { Photo } from '@/domain/finding';
import { useServices } from '@/services/ServicesContext';

const MAX_ZOOM = 4;
const PAGE_GAP = 16;

interface Size {
  width: number;
  height: number;
}

interface PhotoPagerProps {
  ref: Ref<GalleryRefType>;
  photos: Photo[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
}

/** Pages on a swipe, and zooms on a pinch or a double tap. */
export function PhotoPager({ photos, ...galleryProps }: PhotoPagerProps): ReactElement {
  const [pageSize, setPageSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <View
      testID="photo-pager"
      style={{ flex: 1 }}
      onLayout={({ nativeEvent }) => setPageSize(nativeEvent.layout)}
    >
      <Gallery
        {...galleryProps}
        data={photos}
        keyExtractor={({ id }) => id}
        renderItem={(photo) => <PhotoPage photo={photo} pageSize={pageSize} />}
        // Keeps at most three full-size bitmaps in memory.
        windowSize={3}
        maxScale={MAX_ZOOM}
        gap={PAGE_GAP}
        tapOnEdgeToItem={false}
      />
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
