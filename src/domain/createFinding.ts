import type { Car, FaultCode, FaultReport, MeasurementTemplate } from '@/shared/api/types';

import type { Finding } from './finding';

function createBlankFinding(id: string, fault: FaultCode): Finding {
  return {
    id,
    faultCode: fault.code,
    title: fault.title,
    report: null,
    isWithdrawn: false,
    templates: fault.measurementTemplates,
    verdict: 'pending',
    draftVerdict: null,
    readings: {},
    text: '',
    description: '',
    photos: [],
    voiceNotes: [],
  };
}

export function getReportTemplates(car: Car, report: FaultReport): MeasurementTemplate[] {
  return report.measurementTemplateIds.flatMap(
    (templateId) => car.measurementTemplates.find(({ id }) => id === templateId) ?? [],
  );
}

export function createReportedFinding(id: string, car: Car, report: FaultReport): Finding {
  const measurementTemplates = getReportTemplates(car, report);
  return { ...createBlankFinding(id, { ...report, measurementTemplates }), report };
}

export function createExtraFinding(id: string, fault: FaultCode): Finding {
  return { ...createBlankFinding(id, fault), draftVerdict: 'confirmed' };
}
