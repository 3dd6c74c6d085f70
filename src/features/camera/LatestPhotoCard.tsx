import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Photo } from '@/domain/finding';
import { LIMITS } from '@/domain/limits';
import { useServices } from '@/services/ServicesContext';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { createStyles } from '@/shared/theme/createStyles';
import { darkPalette } from '@/shared/theme/palettes';

import { PhotoStamp } from './PhotoStamp';

interface LatestPhotoCardProps {
  photo: Photo;
  /** Its position among the target's photos, from 1. */
  number: number;
}

/** The photo just taken, large enough to judge its focus, with its stamp. */
export function LatestPhotoCard({ photo, number }: LatestPhotoCardProps): ReactElement {
  const { t } = useTranslation('camera');
  const styles = useStyles();
  const { files } = useServices().device;
  const title = t('saved', { number, limit: LIMITS.photoCount });
  useAnnouncement(title);
  return (
    <Card padding="compact" style={styles.card}>
      <View style={styles.frame}>
        <Image
          source={{ uri: files.getUri(photo.path) }}
          accessibilityLabel=""
          contentFit="contain"
          cachePolicy="memory"
          style={styles.image}
        />
      </View>
      <View style={styles.details}>
        <View style={styles.titleRow}>
          <Icon name="check-circle" size={18} tone="green" />
          <Text variant="label" tone="green" style={styles.title}>
            {title}
          </Text>
        </View>
        <PhotoStamp photo={photo} />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  card: { flexGrow: 1 },
  frame: {
    flexGrow: 1,
    minHeight: 140,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: darkPalette.colors.background,
  },
  image: { position: 'absolute', inset: 0 },
  details: { gap: 6, padding: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
