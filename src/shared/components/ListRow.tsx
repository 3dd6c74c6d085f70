import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import type { Tone } from '../theme/palettes';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  description?: string;
  value?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** Replaces the icon disc. */
  left?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  right?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  value,
  icon,
  iconTone,
  left,
  right,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {left ?? (icon && <IconDisc icon={icon} tone={iconTone} />)}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="label" style={styles.text}>
            {title}
          </Text>
          {value ? (
            <Text tone="secondary" style={styles.text}>
              {value}
            </Text>
          ) : null}
        </View>
        {description ? (
          <Text variant="caption" tone="secondary">
            {description}
          </Text>
        ) : null}
      </View>
      {right ?? (onPress && <Icon name="chevron-right" tone="secondary" />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing, radii, sizes }) => ({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  texts: { flex: 1, gap: 2 },
  // The value moves under the title when both do not fit on one line.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
}));
