import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isExtraFault } from '@/domain/finding';
import type { Inspection } from '@/domain/inspection';
import { AddExtraFaultSheet } from '@/features/finding/AddExtraFaultSheet';
import { Button } from '@/shared/components/Button';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { Text } from '@/shared/components/Text';
import { createStyles } from '@/shared/theme/createStyles';

interface ExtraFaultsHeaderProps {
  inspection: Inspection;
  isReadOnly: boolean;
  onAdded: (findingId: string) => void;
}

export function ExtraFaultsHeader({
  inspection: { id, findings },
  isReadOnly,
  onAdded,
}: ExtraFaultsHeaderProps): ReactElement {
  const { t } = useTranslation('inspection');
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={!isReadOnly && styles.besideButton}>
      <SectionHeader
        title={t('faults.extra')}
        right={
          !isReadOnly && (
            <Button
              variant="text"
              icon="plus"
              label={t('faults.add')}
              onPress={() => setIsSheetOpen(true)}
            />
          )
        }
      />
      {!findings.some(isExtraFault) && (
        <Text variant="caption" tone="secondary" style={styles.hint}>
          {t(isReadOnly ? 'faults.noExtraReadOnly' : 'faults.noExtra')}
        </Text>
      )}
      <AddExtraFaultSheet
        inspectionId={id}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onAdded={onAdded}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // The button's touch target is taller than its label, and replaces the list's gaps.
  besideButton: { marginVertical: -spacing.sm },
  hint: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
}));
