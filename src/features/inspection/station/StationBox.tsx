import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useFormat } from '@/shared/hooks/useFormat';
import { createStyles } from '@/shared/theme/createStyles';
import { useAppTheme } from '@/shared/theme/useAppTheme';

import type { StationField } from './stationField';

interface StationBoxProps {
  field: StationField;
  /** Without it the box is read-only. */
  onPress?: () => void;
}

/** Station/depot and the start coordinates, on the header's gradient. */
export function StationBox({ field, onPress }: StationBoxProps): ReactElement {
  const { t } = useTranslation('inspection');
  const format = useFormat();
  const styles = useStyles();
  const { tones } = useAppTheme();
  const { stationName, startFix } = field;
  const isBlank = stationName === '';
  const tone = isBlank ? 'amber' : 'onGradient';
  const name = isBlank ? t('station.blank') : stationName;
  const position = [format.formatCoordinates(startFix), startFix.isMocked && t('station.mocked')]
    .filter(Boolean)
    .join(' · ');

  const boxStyle = [styles.box, isBlank && { backgroundColor: tones.amber.background }];
  const content = (
    <>
      <Icon name={isBlank ? 'map-marker-alert' : 'map-marker'} size={22} tone={tone} />
      <View style={styles.texts}>
        <Text variant="label" tone={tone} numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" tone={tone}>
          {position}
        </Text>
      </View>
      <Icon name={onPress ? 'pencil-outline' : 'lock-outline'} size={22} tone={tone} />
    </>
  );

  if (!onPress) return <View style={boxStyle}>{content}</View>;
  return (
    <Touchable
      isOnGradient={!isBlank}
      aria-label={`${isBlank ? name : t('station.change', { name })}, ${position}`}
      onPress={onPress}
      style={boxStyle}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  box: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.gradientShade,
  },
  texts: { flex: 1 },
}));
