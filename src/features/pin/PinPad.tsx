import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { BrandHeader } from '@/features/access/BrandHeader';
import { Button } from '@/shared/components/Button';
import { Keypad } from '@/shared/components/Keypad';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Text } from '@/shared/components/Text';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { createStyles } from '@/shared/theme/createStyles';

import { PinDots } from './PinDots';

export interface PinPadProps {
  header: ComponentProps<typeof BrandHeader>;
  value: string;
  onChange: (value: string) => void;
  /** The number of dots. More appear as digits are typed, up to `maxLength`. */
  minLength: number;
  maxLength: number;
  error: string | null;
  isDisabled: boolean;
  extraKey?: ComponentProps<typeof Keypad>['extraKey'];
  footerAction?: { label: string; onPress: () => void };
}

/** The layout of every PIN screen. */
export function PinPad({
  header,
  value,
  onChange,
  minLength,
  maxLength,
  error,
  isDisabled,
  extraKey,
  footerAction,
}: PinPadProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(error ?? header.subtitle);
  return (
    <Screen>
      <BrandHeader {...header} />
      <ScrollContent alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.status}>
          <PinDots
            digitCount={value.length}
            dotCount={Math.max(minLength, value.length)}
            isInvalid={error !== null && value === ''}
          />
          <View style={styles.errorSlot}>
            {error ? (
              <Text role="alert" weight="medium" tone="red" align="center">
                {error}
              </Text>
            ) : null}
          </View>
        </View>
        <Keypad
          onDigit={(digit) => onChange((value + digit).slice(0, maxLength))}
          onBackspace={() => onChange(value.slice(0, -1))}
          onClear={() => onChange('')}
          extraKey={extraKey}
          isDisabled={isDisabled}
        />
        <View style={styles.footer}>
          {footerAction && <Button variant="text" {...footerAction} />}
        </View>
      </ScrollContent>
    </Screen>
  );
}

// The error and the footer keep their space when empty, so that the keys never move under a thumb.
const useStyles = createStyles(({ spacing, sizes, typography }) => ({
  content: { gap: spacing.xs, paddingHorizontal: spacing.xl },
  status: { flexGrow: 3, justifyContent: 'center', gap: spacing.md },
  errorSlot: { minHeight: 2 * typography.body.lineHeight },
  footer: { flexGrow: 1, minHeight: sizes.touchTarget, justifyContent: 'flex-end' },
}));
