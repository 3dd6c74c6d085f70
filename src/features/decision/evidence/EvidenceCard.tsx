import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Inspection } from '@/domain/inspection';
import { countVerdicts } from '@/domain/verdictCounts';
import { FindingHeading } from '@/features/report/FindingHeading';
import { describeEquipment } from '@/features/report/model/describeEquipment';
import { describeFinding } from '@/features/report/model/describeFinding';
import { ReadingList } from '@/features/report/ReadingList';
import { useReportLocale } from '@/features/report/useReportLocale';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { IconDisc } from '@/shared/components/IconDisc';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { createStyles } from '@/shared/theme/createStyles';

import { VerdictCountRow } from './VerdictCountRow';

interface EvidenceRowProps {
  heading: ReactNode;
  isDisabled: boolean;
  onPress: () => void;
  children?: ReactNode;
}

function EvidenceRow({ heading, children, ...pressProps }: EvidenceRowProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.divider} />
      <Touchable {...pressProps} style={styles.row}>
        <View style={styles.heading}>
          {heading}
          <Icon name="chevron-right" tone="secondary" />
        </View>
        {children}
      </Touchable>
    </>
  );
}

interface EvidenceCardProps extends Pick<Inspection, 'car' | 'findings' | 'equipment'> {
  inspectionId: string;
  isDisabled: boolean;
}

/** Memoized, because the screen renders on each keystroke in the summary. */
export const EvidenceCard = memo(function EvidenceCard({
  inspectionId,
  car,
  findings,
  equipment,
  isDisabled,
}: EvidenceCardProps): ReactElement {
  const { t } = useTranslation(['decision', 'report']);
  const styles = useStyles();
  const navigation = useNavigation();
  const locale = useReportLocale();
  const describedFindings = findings.map((finding) => describeFinding(finding, car, locale));
  const equipmentChanges = describeEquipment(equipment, locale);

  return (
    <Card padding="rows">
      <VerdictCountRow counts={countVerdicts({ findings })} />
      {findings.length === 0 && (
        <>
          <View style={styles.divider} />
          <Text tone="secondary" style={styles.row}>
            {t('evidence.noFindings')}
          </Text>
        </>
      )}
      {describedFindings.map((finding) => (
        <EvidenceRow
          key={finding.id}
          heading={<FindingHeading finding={finding} />}
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('Finding', { inspectionId, findingId: finding.id })}
        >
          <ReadingList readings={finding.readings.filter(({ isBlank }) => !isBlank)} />
        </EvidenceRow>
      ))}
      {equipmentChanges.length > 0 && (
        <EvidenceRow
          isDisabled={isDisabled}
          onPress={() =>
            navigation.navigate('Overview', { inspectionId, screen: 'Equipment' }, { pop: true })
          }
          heading={
            <View style={styles.equipment}>
              <IconDisc icon="format-list-checks" tone="amber" size={48} />
              <View style={styles.equipmentTexts}>
                <Text variant="label">{t('report:equipment.title')}</Text>
                {equipmentChanges.map(({ label, value }, index) => (
                  <Text key={index} variant="caption" tone="secondary">
                    {`${label}: ${value}`}
                  </Text>
                ))}
              </View>
            </View>
          }
        />
      )}
    </Card>
  );
});

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  divider: { height: 1, marginHorizontal: spacing.md, backgroundColor: colors.divider },
  row: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.button },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  equipment: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  equipmentTexts: { flex: 1, gap: 2 },
}));
