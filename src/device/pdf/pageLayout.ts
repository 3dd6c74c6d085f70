export const A4_SIZE_POINTS = { width: 595, height: 842 };
export const PAGE_MARGIN_POINTS = 40;

/** Inserts the `@page` rule at the end of the `<head>` of `html`. */
export function addPageMargins(html: string): string {
  const style = `<style>@page { size: A4; margin: ${PAGE_MARGIN_POINTS}pt; }</style>`;
  return html.replace('</head>', `${style}</head>`);
}
