import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { toneIcons } from '@/shared/components/toneIcons';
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
              <View style={styles.assessment}>
                <Icon name={toneIcons[assessment.tone]} size={15} tone={assessment.tone} />
                <Text
                  variant="caption"
                  weight="semiBold"
                  tone={assessment.tone}
                  style={styles.text}
                >
                  {assessment.label}
                </Text>
              </View>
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
  assessment: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
}));
