import type { ReportField, ReportMark } from '../model/Report';
import { markup } from './markup';
import type { Markup } from './markup';

export function renderStamp({ label, tone }: ReportMark): Markup {
  return markup`<span class="stamp ${tone}">${label}</span>`;
}

export function renderWarning(text: string | undefined): Markup {
  return markup`${text && markup`<p class="amber"><b>${text}</b></p>`}`;
}

export function renderField({ label, value, detail, warning }: ReportField): Markup {
  return markup`
    <div class="field">
      <p class="label">${label}</p>
      <div class="value">
        <p class="text">${value}</p>
        ${detail && markup`<p class="text detail">${detail}</p>`}
        ${renderWarning(warning)}
      </div>
    </div>`;
}
