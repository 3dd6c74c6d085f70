import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getNormState } from '@/domain/measurement';

import type { MeasurementTemplate } from '../api/types';
import { useFormat } from '../hooks/useFormat';
import { createStyles } from '../theme/createStyles';
import { Text } from './Text';

const MARKER_SIZE = 20;

interface NormGaugeProps {
  /** Its `min` and `max` are the ends of the scale. */
  template: MeasurementTemplate;
  /** The reading, or null while there is none. */
  value: number | null;
}

/** Shows a reading against its operating limits. Renders nothing when there is neither limit. */
export function NormGauge({ template, value }: NormGaugeProps): ReactElement | null {
  const styles = useStyles();
  const normText = useFormat().formatNorm(template);
  if (normText === null) return null;

  const { min, max } = template;
  const normStart = template.operatingLimitMin ?? min;
  const normEnd = template.operatingLimitMax ?? max;

  function getOffset(scaleValue: number): number {
    return max > min ? Math.min(100, Math.max(0, ((scaleValue - min) / (max - min)) * 100)) : 0;
  }

  return (
    <View style={styles.gauge}>
      <View aria-hidden style={styles.scale}>
        <View style={styles.track} />
        <View
          style={[
            styles.norm,
            { left: `${getOffset(normStart)}%`, right: `${100 - getOffset(normEnd)}%` },
          ]}
        />
        {value !== null && (
          <View
            style={[
              styles.marker,
              getNormState(template, value) === 'outside' && styles.outOfNormMarker,
              { left: `${getOffset(value)}%` },
            ]}
          />
        )}
      </View>
      <Text variant="caption" tone="secondary" align="center">
        {normText}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, spacing, radii }) => ({
  gauge: { gap: spacing.xs },
  scale: { height: MARKER_SIZE, justifyContent: 'center' },
  track: { height: 10, borderRadius: radii.round, backgroundColor: tones.amber.background },
  norm: {
    position: 'absolute',
    height: 10,
    borderRadius: radii.round,
    backgroundColor: colors.gaugeNorm,
    boxShadow: `0 0 0 2px ${colors.surface}`,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: tones.green.foreground,
  },
  outOfNormMarker: { backgroundColor: tones.amber.foreground },
}));
