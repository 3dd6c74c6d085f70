import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Photo } from '@/domain/finding';
import { IconButton } from '@/shared/components/IconButton';
import { createStyles } from '@/shared/theme/createStyles';

import { ZoomablePhoto } from './ZoomablePhoto';
import type { Size } from './ZoomablePhoto';

interface PhotoPagerProps {
  photos: Photo[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Pages on a swipe or a button. Only the photo at `index` is mounted, so memory holds one bitmap. */
export function PhotoPager({ photos, index, onIndexChange }: PhotoPagerProps): ReactElement {
  const { t } = useTranslation('camera');
  const styles = useStyles();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const photo = photos[index];

  function stepIndex(step: number): void {
    if (photos[index + step]) onIndexChange(index + step);
  }

  return (
    <View style={styles.pager} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {photo && (
        <ZoomablePhoto key={photo.id} photo={photo} containerSize={size} onSwipe={stepIndex} />
      )}
      {index > 0 && (
        <IconButton
          icon="chevron-left"
          variant="neutral"
          label={t('viewer.previous')}
          onPress={() => stepIndex(-1)}
          style={styles.previousButton}
        />
      )}
      {index < photos.length - 1 && (
        <IconButton
          icon="chevron-right"
          variant="neutral"
          label={t('viewer.next')}
          onPress={() => stepIndex(1)}
          style={styles.nextButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  pager: { flex: 1, overflow: 'hidden' },
  previousButton: { position: 'absolute', left: spacing.lg, bottom: spacing.lg },
  nextButton: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
}));
