import type { DisplayedVerdict } from '@/shared/components/statusAppearances';
import type { Tone } from '@/shared/theme/palettes';

/**
 * The content of a report as translated, formatted plain text. The preview and the PDF only lay it
 * out, so they cannot disagree.
 */
export interface Report {
  language: string;
  /** ASCII only. */
  fileName: string;
  title: string;
  carLabel: string;
  /** The server reference, or the mark of an unsent report. */
  reference: ReportMark;
  /** The mark of an unsent report, for every page; null when the server holds this content. */
  watermark: string | null;
  notices: ReportNotice[];
  decision: FieldSection & { verdict: ReportMark };
  inspection: FieldSection;
  car: FieldSection;
  location: FieldSection;
  findingSections: FindingSection[];
  equipment: FieldSection & { emptyText: string };
  carPhotos: { title: string; photos: ReportPhoto[] };
  missingPhotoText: string;
  signature: { inspector: ReportField; lineLabel: string; createdAt: string };
}

export interface ReportMark {
  label: string;
  tone: Tone;
}

export interface ReportNotice {
  tone: Tone;
  title: string;
  message?: string;
}

export interface ReportField {
  label: string;
  value: string;
  /** Secondary text under the value. */
  detail?: string;
  warning?: string;
}

export interface FieldSection {
  title: string;
  fields: ReportField[];
}

export interface FindingSection {
  title: string;
  emptyText: string;
  findings: ReportFinding[];
}

export interface ReportFinding {
  id: string;
  code: string;
  title: string;
  verdict: DisplayedVerdict;
  verdictMark: ReportMark;
  /** Withdrawn, unfinished or repeated. */
  remarks: string[];
  /** What the railway reported, or the description of an extra fault. */
  violationFields: ReportField[];
  readings: ReportReading[];
  commentFields: ReportField[];
  photos: ReportPhoto[];
}

export interface ReportReading {
  templateId: string;
  label: string;
  value: string;
  isBlank: boolean;
  norm: string | null;
  assessment: ReportMark | null;
}

export interface ReportPhoto {
  id: string;
  thumbnailPath: string;
  label: string;
  takenAt: string;
  coordinates: string;
  warning?: string;
}
