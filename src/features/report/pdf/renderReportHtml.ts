import type { FieldSection, Report, ReportNotice } from '../model/Report';
import { markup } from './markup';
import type { Markup } from './markup';
import { buildPageFooterStyles, buildWatermarkStyles } from './pageStyles';
import { renderField, renderStamp } from './renderFields';
import { renderFindingSection, renderPhotoRows } from './renderFindings';
import type { Thumbnails } from './renderFindings';
import { REPORT_STYLES } from './reportStyles';

function renderNotice({ tone, title, message }: ReportNotice): Markup {
  return markup`<div class="notice ${tone}"><b>${title}</b><p class="text">${message}</p></div>`;
}

function renderFieldSection({ title, fields }: FieldSection): Markup {
  return markup`<section><h2>${title}</h2>${fields.map(renderField)}</section>`;
}

/** Keeps the heading on the page of the first block. */
function renderBlockSection(title: string, [firstBlock, ...otherBlocks]: Markup[]): Markup {
  return markup`
    <section>
      <div class="unbroken"><h2>${title}</h2>${firstBlock}</div>
      ${otherBlocks.map((block) => markup`<div class="unbroken">${block}</div>`)}
    </section>`;
}

function renderEquipment({ title, fields, emptyText }: Report['equipment']): Markup {
  const blocks = fields.length > 0 ? fields.map(renderField) : [markup`<p>${emptyText}</p>`];
  return renderBlockSection(title, blocks);
}

/** Names the car and the reference, because the signature can be alone on a page that has no footer. */
function renderSignature({ signature, carLabel, reference }: Report): Markup {
  const { inspector, lineLabel, createdAt } = signature;
  return markup`
    <footer>
      <div class="signature">
        <div>
          <p class="label">${inspector.label}</p>
          <b>${inspector.value}</b>
          <p class="detail">${createdAt}</p>
        </div>
        <div class="signature-line detail">
          <p>${lineLabel}</p>
          <p>${carLabel} · <b class="${reference.tone}">${reference.label}</b></p>
        </div>
      </div>
    </footer>`;
}

/** A complete document with no script and no external resource. */
export function renderReportHtml(report: Report, base64ById: Thumbnails['base64ById']): string {
  const { title, carLabel, reference, watermark, decision, location, carPhotos } = report;
  const thumbnails = { base64ById, missingText: report.missingPhotoText };
  const carPhotoRows = renderPhotoRows(carPhotos.photos, thumbnails);
  const pageFooter = [title, carLabel, reference.label].join(' · ');
  return markup`<!DOCTYPE html>
<html lang="${report.language}">
  <head>
    <meta charset="utf-8">
    <title>${title} · ${carLabel}</title>
    <style>
      ${REPORT_STYLES}
      ${buildPageFooterStyles(pageFooter)}
      ${watermark && buildWatermarkStyles(watermark)}
    </style>
  </head>
  <body><main>
    <header>
      <div><h1>${title}</h1><p class="car">${carLabel}</p></div>
      ${renderStamp(reference)}
    </header>
    ${report.notices.map(renderNotice)}
    <section>
      <p class="verdict ${decision.verdict.tone}">${decision.verdict.label}</p>
      ${decision.fields.map(renderField)}
    </section>
    <div class="columns">${[report.inspection, report.car].map(renderFieldSection)}</div>
    ${renderBlockSection(location.title, [
      markup`<div class="columns fixes">${location.fields.map(renderField)}</div>`,
    ])}
    ${report.findingSections.map((section) => renderFindingSection(section, thumbnails))}
    ${renderEquipment(report.equipment)}
    ${carPhotoRows.length > 0 && renderBlockSection(carPhotos.title, carPhotoRows)}
    ${renderSignature(report)}
  </main></body>
</html>`.html;
}
