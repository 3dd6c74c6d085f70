import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '@/domain/finding';
import { useServices } from '@/services/ServicesContext';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { createStyles } from '@/shared/theme/createStyles';

interface PhotoGridProps {
  photos: Photo[];
  onOpen: (photo: Photo) => void;
  /** Puts an add button first. */
  addButton?: { onPress: () => void; isDisabled: boolean };
}

export function PhotoGrid({ photos, onOpen, addButton }: PhotoGridProps): ReactElement {
  const { t } = useTranslation('camera');
  const styles = useStyles();
  const { files } = useServices().device;
  return (
    <View style={styles.grid}>
      {addButton && (
        <View style={styles.cell}>
          <Touchable
            {...addButton}
            aria-label={t('section.add')}
            style={[styles.tile, !addButton.isDisabled && styles.addTile]}
          >
            <Icon
              name="camera-plus"
              size={28}
              tone={addButton.isDisabled ? 'secondary' : 'green'}
            />
          </Touchable>
        </View>
      )}
      {photos.map((photo, index) => (
        <View key={photo.id} style={styles.cell}>
          <Touchable
            aria-label={t('photoPosition', { number: index + 1, total: photos.length })}
            onPress={() => onOpen(photo)}
            style={styles.tile}
          >
            <Image
              testID="thumbnail"
              source={{ uri: files.getUri(photo.thumbnailPath) }}
              accessibilityLabel=""
              cachePolicy="memory"
              style={StyleSheet.absoluteFill}
            />
          </Touchable>
        </View>
      ))}
      {photos.length === 0 && (
        <Text
          variant="caption"
          tone="secondary"
          style={[styles.prompt, addButton && styles.promptBesideButton]}
        >
          {t(addButton ? 'section.prompt' : 'section.empty')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ tones, spacing, radii }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: tones.grey.background,
  },
  addTile: { backgroundColor: tones.green.background },
  prompt: { flex: 1, padding: spacing.xs },
  promptBesideButton: { paddingLeft: spacing.sm },
}));
