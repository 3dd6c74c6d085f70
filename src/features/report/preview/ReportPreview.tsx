import { Fragment } from 'react';
import type { ReactElement, ReactNode } from 'react';

import { Banner } from '@/shared/components/Banner';
import { Card } from '@/shared/components/Card';
import { InfoRow } from '@/shared/components/InfoRow';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { Text } from '@/shared/components/Text';

import { FindingHeading } from '../FindingHeading';
import type { Report, ReportFinding } from '../model/Report';
import { ReadingList } from '../ReadingList';
import { FieldList } from './FieldList';
import { PhotoList } from './PhotoList';

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <>
      <SectionHeader title={title} />
      <Card>{children}</Card>
    </>
  );
}

interface FindingCardProps {
  finding: ReportFinding;
  missingPhotoText: string;
}

function FindingCard({ finding, missingPhotoText }: FindingCardProps): ReactElement {
  return (
    <Card>
      <FindingHeading finding={finding} />
      <FieldList fields={finding.violationFields} />
      <ReadingList readings={finding.readings} />
      <FieldList fields={finding.commentFields} />
      <PhotoList photos={finding.photos} missingText={missingPhotoText} />
    </Card>
  );
}

/** The PDF's content in the PDF's order, laid out for a phone. */
export function ReportPreview({ report }: { report: Report }): ReactElement {
  const { decision, location, equipment, carPhotos, missingPhotoText } = report;
  return (
    <>
      {report.notices.map((notice) => (
        <Banner key={notice.title} {...notice} />
      ))}
      <Section title={decision.title}>
        <Text variant="heading" weight="bold" tone={decision.verdict.tone}>
          {decision.verdict.label}
        </Text>
        <FieldList fields={decision.fields} />
      </Section>
      {[report.inspection, report.car].map(({ title, fields }) => (
        <Section key={title} title={title}>
          {fields.map(({ label, value }, index) => (
            <InfoRow key={label} label={label} value={value} hasDivider={index > 0} />
          ))}
        </Section>
      ))}
      <Section title={location.title}>
        <FieldList fields={location.fields} />
      </Section>
      {report.findingSections.map(({ title, emptyText, findings }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          {findings.map((finding) => (
            <FindingCard key={finding.id} finding={finding} missingPhotoText={missingPhotoText} />
          ))}
          {findings.length === 0 && (
            <Card>
              <Text tone="secondary">{emptyText}</Text>
            </Card>
          )}
        </Fragment>
      ))}
      <Section title={equipment.title}>
        <FieldList fields={equipment.fields} />
        {equipment.fields.length === 0 && <Text tone="secondary">{equipment.emptyText}</Text>}
      </Section>
      {carPhotos.photos.length > 0 && (
        <Section title={carPhotos.title}>
          <PhotoList photos={carPhotos.photos} missingText={missingPhotoText} />
        </Section>
      )}
    </>
  );
}
