import type { FindingSection, ReportFinding, ReportPhoto, ReportReading } from '../model/Report';
import { markup } from './markup';
import type { Markup } from './markup';
import { renderField, renderStamp, renderWarning } from './renderFields';

const PHOTOS_PER_ROW = 3;

export interface Thumbnails {
  /** Base64 JPEG by photo id. A photo whose file is unreadable has no entry. */
  base64ById: ReadonlyMap<string, string>;
  missingText: string;
}

function renderPhoto(photo: ReportPhoto, { base64ById, missingText }: Thumbnails): Markup {
  const base64 = base64ById.get(photo.id);
  const image = base64
    ? markup`<img alt="${photo.label}" src="data:image/jpeg;base64,${base64}">`
    : markup`<div class="missing-photo red">${missingText}</div>`;
  return markup`
    <figure>
      ${image}
      <figcaption class="detail">
        <b>${photo.label}</b>
        <p>${photo.takenAt}</p>
        <p>${photo.coordinates}</p>
        ${renderWarning(photo.warning)}
      </figcaption>
    </figure>`;
}

/** Each row is an unbreakable block, so that no page break splits a photo or its caption. */
export function renderPhotoRows(photos: ReportPhoto[], thumbnails: Thumbnails): Markup[] {
  return Array.from({ length: Math.ceil(photos.length / PHOTOS_PER_ROW) }, (_, rowIndex) => {
    const row = photos.slice(rowIndex * PHOTOS_PER_ROW, (rowIndex + 1) * PHOTOS_PER_ROW);
    return markup`<div class="photo-row">${row.map((photo) => renderPhoto(photo, thumbnails))}</div>`;
  });
}

function renderReading({ label, value, isBlank, norm, assessment }: ReportReading): Markup {
  return markup`
    <div class="field reading">
      <p class="label">${label}</p>
      <div class="value">
        <p>${isBlank ? value : markup`<b>${value}</b>`}</p>
        <p class="label">${norm}</p>
        <p class="${assessment?.tone}"><b>${assessment?.label}</b></p>
      </div>
    </div>`;
}

/** The text and the first photo row stay on one page, with `heading` above them. */
function renderFinding(finding: ReportFinding, thumbnails: Thumbnails, heading?: Markup): Markup {
  const [firstPhotoRow, ...otherPhotoRows] = renderPhotoRows(finding.photos, thumbnails);
  return markup`
    <article class="finding">
      <div class="unbroken">
        ${heading}
        <div class="finding-title">
          <h3>${finding.code} ${finding.title}</h3>
          ${renderStamp(finding.verdictMark)}
        </div>
        ${finding.remarks.map(renderWarning)}
        ${finding.violationFields.map(renderField)}
        ${finding.readings.map(renderReading)}
        ${finding.commentFields.map(renderField)}
        ${firstPhotoRow}
      </div>
      ${otherPhotoRows}
    </article>`;
}

export function renderFindingSection(
  { title, emptyText, findings }: FindingSection,
  thumbnails: Thumbnails,
): Markup {
  const heading = markup`<h2>${title}</h2>`;
  if (findings.length === 0) {
    return markup`<section class="unbroken">${heading}<p>${emptyText}</p></section>`;
  }
  const articles = findings.map((finding, index) =>
    renderFinding(finding, thumbnails, index === 0 ? heading : undefined),
  );
  return markup`<section>${articles}</section>`;
}
