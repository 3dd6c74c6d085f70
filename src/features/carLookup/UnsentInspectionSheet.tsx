import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Inspection } from '@/domain/inspection';
import { Button } from '@/shared/components/Button';
import { InspectionStatusPill } from '@/shared/components/InspectionStatusPill';
import { Sheet } from '@/shared/components/Sheet';
import { SheetContent } from '@/shared/components/SheetContent';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';
import { createStyles } from '@/shared/theme/createStyles';

const SHEET_HEIGHT = 380;

interface UnsentInspectionSheetProps {
  inspection: Inspection;
  onContinue: () => void;
  onStartNew: () => void;
  onClose: () => void;
}

export function UnsentInspectionSheet({
  inspection,
  onContinue,
  onStartNew,
  onClose,
}: UnsentInspectionSheetProps): ReactElement {
  const { t } = useTranslation('carLookup');
  const format = useFormat();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const updatedAt = t('unsent.updatedAt', { time: format.formatDateTime(inspection.updatedAt) });
  return (
    <Sheet isOpen onClose={onClose} title={t('unsent.title')} snapPoint={SHEET_HEIGHT * fontScale}>
      <SheetContent>
        <Text tone="secondary">{t('unsent.message')}</Text>
        <View style={styles.summary}>
          <View style={styles.titleRow}>
            <Text variant="title">{format.formatCarNumber(inspection.car.number)}</Text>
            <InspectionStatusPill status={inspection.status} />
          </View>
          <Text variant="caption" tone="secondary">
            {[inspection.stationName, updatedAt].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <Button label={t('unsent.continue')} onPress={onContinue} />
        <Button label={t('unsent.startNew')} variant="tonal" onPress={onStartNew} />
      </SheetContent>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  summary: {
    gap: spacing.xs,
    marginVertical: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
