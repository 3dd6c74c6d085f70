import type { Car } from '@/shared/api/types';

import { createReportedFinding, getReportTemplates } from './createFinding';
import { createEquipmentRow, isEquipmentChanged } from './equipment';
import type { EquipmentRow } from './equipment';
import { isExtraFault, revalidateVerdict } from './finding';
import type { Finding } from './finding';
import type { InspectionEdit } from './inspectionEdits';

function refreshFinding(finding: Finding, car: Car): Finding {
  const report = car.faults.find(
    ({ faultReportId }) => faultReportId === finding.report?.faultReportId,
  );
  if (!report) return { ...finding, isWithdrawn: true };

  const templates = getReportTemplates(car, report);
  // A removed template stays while it has a reading, so that the reading is not lost.
  const removedTemplates = finding.templates
    .filter(
      ({ id }) => finding.readings[id]?.trim() && !templates.some((template) => template.id === id),
    )
    .map((template) => ({ ...template, required: false }));
  return revalidateVerdict({
    ...finding,
    report,
    faultCode: report.code,
    title: report.title,
    isWithdrawn: false,
    templates: [...templates, ...removedTemplates],
  });
}

function refreshEquipment(rows: EquipmentRow[], car: Car): EquipmentRow[] {
  const changedRows = rows.filter(isEquipmentChanged);
  const currentRows = car.equipment.map((recorded) => {
    const changedRow = changedRows.find((row) => row.recorded.id === recorded.id);
    return changedRow ? { ...changedRow, recorded } : createEquipmentRow(recorded);
  });
  const removedRows = changedRows.filter(
    (row) => !car.equipment.some(({ id }) => id === row.recorded.id),
  );
  return [...currentRows, ...removedRows];
}

/** Replaces the car snapshot and keeps every finding, reading and equipment edit. */
export function refreshCar(car: Car, carFetchedAt: string, createId: () => string): InspectionEdit {
  return (inspection) => {
    const reported = inspection.findings.filter((finding) => !isExtraFault(finding));
    const newReports = car.faults.filter(
      ({ faultReportId }) =>
        !reported.some(({ report }) => report?.faultReportId === faultReportId),
    );
    return {
      ...inspection,
      car,
      carFetchedAt,
      findings: [
        ...reported.map((finding) => refreshFinding(finding, car)),
        ...newReports.map((report) => createReportedFinding(createId(), car, report)),
        ...inspection.findings.filter(isExtraFault),
      ],
      equipment: refreshEquipment(inspection.equipment, car),
    };
  };
}
