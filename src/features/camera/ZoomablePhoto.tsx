import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import type { ResumableZoomRefType } from 'react-native-zoom-toolkit';

import type { Photo } from '@/domain/finding';
import { useServices } from '@/services/ServicesContext';

const MAX_SCALE = 4;
const MAX_SWIPE_SCALE = 1.05;
const MIN_SWIPE_DISTANCE = 60;

export interface Size {
  width: number;
  height: number;
}

interface ZoomablePhotoProps {
  photo: Photo;
  containerSize: Size;
  /** `step` is 1 for a swipe to the left and -1 for one to the right. A zoomed photo pans instead. */
  onSwipe: (step: number) => void;
}

/**
 * Zooms on a pinch or a double tap. The library's `Gallery` is unusable here: Reanimated ignores
 * dependency arrays on Android and iOS, so its reaction resets the scale after every gesture.
 */
export function ZoomablePhoto({ photo, containerSize, onSwipe }: ZoomablePhotoProps): ReactElement {
  const { files } = useServices().device;
  const zoom = useRef<ResumableZoomRefType>(null);
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  const path = files.getSizeBytes(photo.path) === null ? photo.thumbnailPath : photo.path;

  function detectSwipe({ translationX }: { translationX: number }): void {
    const isZoomed = (zoom.current?.getState().scale ?? 1) > MAX_SWIPE_SCALE;
    if (isZoomed || Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
    onSwipe(-Math.sign(translationX));
  }

  return (
    <ResumableZoom
      ref={zoom}
      maxScale={MAX_SCALE}
      panMode="friction"
      extendGestures
      onPanEnd={detectSwipe}
    >
      <Image
        testID="photo-page"
        source={{ uri: files.getUri(path) }}
        placeholder={{ uri: files.getUri(photo.thumbnailPath) }}
        placeholderContentFit="contain"
        accessibilityLabel=""
        contentFit="contain"
        cachePolicy="none"
        // A bitmap downscaled to the view would blur when zoomed.
        allowDownscaling={false}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        // The zoom view around the image handles every pointer.
        style={[fitContainer(aspectRatio, containerSize), { pointerEvents: 'none' }]}
      />
    </ResumableZoom>
  );
}
