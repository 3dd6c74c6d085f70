import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

import { removePhoto } from '@/domain/inspectionEdits';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { Banner } from '@/shared/components/Banner';
import { BottomBar } from '@/shared/components/BottomBar';
import { GradientHeader } from '@/shared/components/GradientHeader';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { useDeleteEvidence } from '@/shared/hooks/useDeleteEvidence';
import { createStyles } from '@/shared/theme/createStyles';
import { darkPalette } from '@/shared/theme/palettes';

import { PhotoPager } from './PhotoPager';
import { PhotoStamp } from './PhotoStamp';
import { useTargetPhotos } from './useTargetPhotos';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { t } = useTranslation('camera');
  const styles = useStyles();
  const { inspectionId, findingId, photoId } = route.params;
  const { files } = useServices().device;
  const deleteEvidence = useDeleteEvidence(inspectionId);
  const { photos = [], isReadOnly } = useTargetPhotos({ inspectionId, findingId }).data ?? {};
  const pager = useRef<GalleryRefType>(null);
  const [pageIndex, setPageIndex] = useState(() => photos.findIndex(({ id }) => id === photoId));
  // Deleting the last photo of several shows the one before it.
  const index = Math.max(0, Math.min(pageIndex, photos.length - 1));
  const photo = photos[index];

  async function deletePhoto(id: string): Promise<void> {
    const question = { title: t('viewer.deleteTitle'), message: t('viewer.deleteMessage') };
    const isDeleted = await deleteEvidence(question, removePhoto(findingId, id));
    if (isDeleted && photos.length === 1) navigation.goBack();
  }

  function showPage(nextIndex: number): void {
    pager.current?.setIndex(nextIndex);
    setPageIndex(nextIndex);
  }

  return (
    <Screen>
      <View style={styles.backdrop} />
      <GradientHeader
        title={photo && t('photoPosition', { number: index + 1, total: photos.length })}
        onBack={navigation.goBack}
        right={
          photo &&
          !isReadOnly && (
            <IconButton
              icon="trash-can-outline"
              variant="onGradient"
              label={t('viewer.delete')}
              onPress={() => void deletePhoto(photo.id)}
            />
          )
        }
      />
      {photo && (
        <>
          <PhotoPager
            key={photos.length}
            ref={pager}
            photos={photos}
            initialIndex={index}
            onIndexChange={setPageIndex}
          />
          <BottomBar>
            {files.getSizeBytes(photo.path) === null && (
              <Banner tone="blue" title={t('viewer.thumbnailOnly')} />
            )}
            <View style={styles.details}>
              <View style={styles.stamp}>
                <PhotoStamp photo={photo} />
              </View>
              {photos.length > 1 && (
                <View style={styles.pageButtons}>
                  <IconButton
                    icon="chevron-left"
                    variant="neutral"
                    label={t('viewer.previous')}
                    isDisabled={index === 0}
                    onPress={() => showPage(index - 1)}
                  />
                  <IconButton
                    icon="chevron-right"
                    variant="neutral"
                    label={t('viewer.next')}
                    isDisabled={index === photos.length - 1}
                    onPress={() => showPage(index + 1)}
                  />
                </View>
              )}
            </View>
          </BottomBar>
        </>
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: darkPalette.colors.background },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stamp: { flex: 1 },
  pageButtons: { flexDirection: 'row', gap: spacing.sm },
}));
