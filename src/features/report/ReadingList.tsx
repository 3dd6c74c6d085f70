import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { createStyles } from '@/shared/theme/createStyles';

import type { ReportReading } from './model/Report';

/** Each reading against its norm. Renders nothing without readings. */
export function ReadingList({ readings }: { readings: ReportReading[] }): ReactElement | null {
  const styles = useStyles();
  if (readings.length === 0) return null;
  return (
    <View style={styles.list}>
      {readings.map(({ templateId, label, value, isBlank, norm, assessment }) => (
        <View key={templateId}>
          <View style={styles.line}>
            <Text style={styles.text}>{label}</Text>
            <Text
              weight={isBlank ? 'regular' : 'bold'}
              tone={isBlank ? 'secondary' : 'default'}
              style={styles.text}
            >
              {value}
            </Text>
          </View>
          <View style={styles.line}>
            <Text variant="caption" tone="secondary" style={styles.text}>
              {norm}
            </Text>
            {assessment && (
              <Text variant="caption" weight="semiBold" tone={assessment.tone} style={styles.text}>
                {assessment.label}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  list: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
}));
