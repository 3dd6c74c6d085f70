import { useIsMutating, useMutation } from '@tanstack/react-query';

import { listPhotos } from '@/domain/inspection';
import { useServices } from '@/services/ServicesContext';
import { useCurrentUser } from '@/shared/hooks/useCurrentUser';
import { useDialog } from '@/shared/hooks/useDialog';

import { buildReport } from './model/buildReport';
import { readThumbnails } from './pdf/readThumbnails';
import { renderReportHtml } from './pdf/renderReportHtml';
import { useReportLocale } from './useReportLocale';

const mutationKey = ['savePdf'];

interface PdfExport {
  /** Prints the stored inspection and opens the share sheet. It reports its own failure. */
  savePdf: () => void;
  isSaving: boolean;
}

/** Runs one export at a time in the whole app, because Android rejects a second share sheet. */
export function useSavePdf(inspectionId: string): PdfExport {
  const { device, repositories, queryClient } = useServices();
  const inspector = useCurrentUser();
  const locale = useReportLocale();
  const dialog = useDialog();

  async function exportPdf(): Promise<void> {
    const inspection = await repositories.inspections.findInspection(inspectionId);
    if (!inspection) throw new Error(`Inspection ${inspectionId} does not exist`);
    const report = buildReport(
      { inspection, inspector, createdAt: device.clock.getTime() },
      locale,
    );
    const html = renderReportHtml(
      report,
      await readThumbnails(device.files, listPhotos(inspection)),
    );
    await device.pdf.sharePdf(await device.pdf.createPdf(html, report.fileName));
  }

  function showFailure(): void {
    const { t } = locale;
    void dialog.alert({
      tone: 'red',
      title: t('pdfFailed.title'),
      message: t('pdfFailed.message'),
    });
  }

  const { mutate } = useMutation({ mutationKey, mutationFn: exportPdf, onError: showFailure });
  return {
    isSaving: useIsMutating({ mutationKey }) > 0,
    savePdf() {
      if (queryClient.isMutating({ mutationKey }) === 0) mutate();
    },
  };
}
