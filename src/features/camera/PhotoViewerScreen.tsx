import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { removePhoto } from '@/domain/inspectionEdits';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { Banner } from '@/shared/components/Banner';
import { BottomBar } from '@/shared/components/BottomBar';
import { GradientHeader } from '@/shared/components/GradientHeader';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { useDeleteEvidence } from '@/shared/hooks/useDeleteEvidence';
import { darkPalette } from '@/shared/theme/palettes';

import { PhotoPager } from './PhotoPager';
import { PhotoStamp } from './PhotoStamp';
import { useTargetPhotos } from './useTargetPhotos';

/** Dark in both themes, so that the surroundings do not outshine the photo. */
const BACKDROP_STYLE = [
  StyleSheet.absoluteFill,
  { backgroundColor: darkPalette.colors.background },
];

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { t } = useTranslation('camera');
  const { inspectionId, findingId, photoId } = route.params;
  const { files } = useServices().device;
  const deleteEvidence = useDeleteEvidence(inspectionId);
  const { photos = [], isReadOnly } = useTargetPhotos({ inspectionId, findingId }).data ?? {};
  const [pageIndex, setPageIndex] = useState(() => photos.findIndex(({ id }) => id === photoId));
  // Deleting the last photo of several shows the one before it.
  const index = Math.max(0, Math.min(pageIndex, photos.length - 1));
  const photo = photos[index];

  async function deletePhoto(id: string): Promise<void> {
    const question = { title: t('viewer.deleteTitle'), message: t('viewer.deleteMessage') };
    const isDeleted = await deleteEvidence(question, removePhoto(findingId, id));
    if (isDeleted && photos.length === 1) navigation.goBack();
  }

  return (
    <Screen>
      <View style={BACKDROP_STYLE} />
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
          <PhotoPager photos={photos} index={index} onIndexChange={setPageIndex} />
          <BottomBar>
            {files.getSizeBytes(photo.path) === null && (
              <Banner tone="blue" title={t('viewer.thumbnailOnly')} />
            )}
            <PhotoStamp photo={photo} />
          </BottomBar>
        </>
      )}
    </Screen>
  );
}
