import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { findKeyReading } from '@/domain/finding';
import type { Finding } from '@/domain/finding';
import { findRepeatSource } from '@/domain/repeatFault';
import type { Car } from '@/shared/api/types';
import { Card } from '@/shared/components/Card';
import { FaultCodeBadge } from '@/shared/components/FaultCodeBadge';
import { Pill } from '@/shared/components/Pill';
import { getDisplayedVerdict } from '@/shared/components/statusAppearances';
import { Text } from '@/shared/components/Text';
import { VerdictPill } from '@/shared/components/VerdictPill';
import { useFormat } from '@/shared/hooks/useFormat';
import { createStyles } from '@/shared/theme/createStyles';

/** Below this window width, at 100% font scale, the verdict goes under the title. */
const INLINE_VERDICT_MIN_WIDTH = 385;

interface FaultRowProps {
  car: Car;
  finding: Finding;
  onPress: () => void;
}

export function FaultRow({ car, finding, onPress }: FaultRowProps): ReactElement {
  const { t } = useTranslation(['inspection', 'common']);
  const format = useFormat();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isVerdictInline = width / fontScale >= INLINE_VERDICT_MIN_WIDTH;
  const { faultCode, title, report, isWithdrawn } = finding;
  const verdict = getDisplayedVerdict(finding);
  const summary = useFindingSummary(finding);
  const repeatSource = findRepeatSource(car, finding);
  const repeatLabel =
    repeatSource && t('faults.repeat', { date: format.formatDate(repeatSource.inspectedAt) });
  // The violation is the only difference between two reports of one code, such as on two wheels.
  const isCodeReportedTwice = car.faults.filter(({ code }) => code === faultCode).length > 1;
  const violation = isCodeReportedTwice ? report?.reportedViolation : undefined;
  // A withdrawn fault needs no verdict, so it is not shown as pending.
  const hasVerdictPill = !isWithdrawn || verdict !== 'pending';
  const verdictPill = hasVerdictPill && <VerdictPill verdict={verdict} />;
  const hasMarks = !isVerdictInline || isWithdrawn || repeatLabel !== null;

  const label = [
    `${faultCode} ${title}`,
    hasVerdictPill && t(`common:verdicts.${verdict}`),
    isWithdrawn && t('faults.withdrawn'),
    repeatLabel,
    violation,
    summary,
  ];
  return (
    <Card padding="compact" aria-label={label.filter(Boolean).join(', ')} onPress={onPress}>
      <View style={styles.row}>
        <FaultCodeBadge code={faultCode} verdict={verdict} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text variant="label" tone={isWithdrawn ? 'secondary' : 'default'} style={styles.title}>
              {title}
            </Text>
            {isVerdictInline && verdictPill}
          </View>
          {violation ? <Text variant="caption">{violation}</Text> : null}
          <Text variant="caption" tone="secondary">
            {summary}
          </Text>
          {hasMarks && (
            <View style={styles.marks}>
              {!isVerdictInline && verdictPill}
              {isWithdrawn && <Pill tone="grey" icon="undo" label={t('faults.withdrawn')} />}
              {repeatLabel && <Pill tone="red" icon="repeat" label={repeatLabel} />}
            </View>
          )}
        </View>
      </View>
    </Card>
  );
}

/** The evidence so far, or the time of the report when there is none. */
function useFindingSummary(finding: Finding): string {
  const { t } = useTranslation(['inspection', 'common']);
  const format = useFormat();
  const { photos, voiceNotes, report } = finding;
  const reading = findKeyReading(finding);
  const evidence = [
    reading !== null && `${format.formatDecimal(reading.value)} ${reading.template.unit}`,
    photos.length > 0 && t('common:photoCount', { count: photos.length }),
    voiceNotes.length > 0 && t('common:voiceNoteCount', { count: voiceNotes.length }),
    finding.text.trim() !== '' && t('faults.comment'),
  ].filter((text) => text !== false);

  // No-break spaces keep each number on the line of its unit.
  if (evidence.length > 0) return evidence.map((text) => text.replace(' ', '\u00A0')).join(' · ');
  if (!report) return t('faults.noEvidence');
  return t('faults.reportedAt', { time: format.formatDateTime(report.reportedAt) });
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  texts: { flex: 1, alignSelf: 'center', gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
}));
