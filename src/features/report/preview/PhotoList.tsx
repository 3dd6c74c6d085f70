import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { createStyles } from '@/shared/theme/createStyles';

import type { ReportPhoto } from '../model/Report';
import { WarningText } from './WarningText';

interface PhotoListProps {
  photos: ReportPhoto[];
  missingText: string;
}

export function PhotoList({ photos, missingText }: PhotoListProps): ReactElement[] {
  const styles = useStyles();
  const { files } = useServices().device;
  return photos.map(({ id, thumbnailPath, label, takenAt, coordinates, warning }) => {
    const isMissing = files.getSizeBytes(thumbnailPath) === null;
    return (
      <View key={id} accessible style={styles.row}>
        {isMissing ? (
          <View style={styles.thumbnail}>
            <Icon name="image-off-outline" tone="secondary" />
          </View>
        ) : (
          <Image
            source={{ uri: files.getUri(thumbnailPath) }}
            accessibilityLabel=""
            cachePolicy="memory"
            style={styles.thumbnail}
          />
        )}
        <View style={styles.texts}>
          <Text variant="label" tone={isMissing ? 'red' : 'default'}>
            {isMissing ? missingText : label}
          </Text>
          <Text variant="caption" tone="secondary">
            {takenAt}
          </Text>
          <Text variant="caption" tone="secondary">
            {coordinates}
          </Text>
          <WarningText text={warning} />
        </View>
      </View>
    );
  });
}

const useStyles = createStyles(({ tones, spacing, radii }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: tones.grey.background,
  },
  texts: { flex: 1, gap: 2 },
}));
