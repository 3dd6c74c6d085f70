import type { FakePdf } from '../gateways/FakePdfGateway';

import './shareSheet.css';

const SHEET_HTML = `
  <h2></h2>
  <div class="page"><iframe title="PDF preview" sandbox="allow-same-origin allow-modals"></iframe></div>
  <form method="dialog">
    <button type="button">Print or save</button>
    <button>Close</button>
  </form>`;

/** Stands in for the system share sheet, and resolves when it closes. */
export function showShareSheet({ fileName, html }: FakePdf): Promise<void> {
  const sheet = document.createElement('dialog');
  sheet.className = 'share-sheet';
  sheet.ariaLabel = 'Share sheet';
  sheet.innerHTML = SHEET_HTML;
  sheet.querySelector('h2')!.textContent = fileName;
  const preview = sheet.querySelector('iframe')!;
  preview.srcdoc = html;
  sheet.querySelector('button')!.onclick = () => preview.contentWindow?.print();
  document.body.append(sheet);
  sheet.showModal();
  return new Promise((resolve) => {
    sheet.onclose = () => {
      sheet.remove();
      resolve();
    };
  });
}
