import escapeHtml from 'escape-html';

import { lightPalette } from '@/shared/theme/palettes';

import type { Markup } from './markup';

const { colors, tones } = lightPalette;

/** In points. */
const WATERMARK = { width: 14, heightPerCharacter: 7, textGap: 16, contentGap: 8 };

/** Engines without page-margin boxes, such as WebKit, print no page footer. */
export function buildPageFooterStyles(text: string): Markup {
  const cssString = JSON.stringify(text).replaceAll('<', '\\3C ');
  const font = `font: 7.5pt Roboto, Arial, sans-serif; color: ${colors.secondaryText};`;
  return {
    html: `@page {
  @bottom-left { content: ${cssString}; ${font} }
  @bottom-right { content: counter(page) ' / ' counter(pages); ${font} }
}`,
  };
}

function renderWatermarkTile(text: string): string {
  const { width, heightPerCharacter, textGap } = WATERMARK;
  const height = text.length * heightPerCharacter + textGap;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}pt" height="${height}pt" viewBox="0 0 ${width} ${height}">
    <rect width="100%" height="100%" fill="${tones.red.background}"/>
    <text transform="translate(4 ${height / 2}) rotate(90)" text-anchor="middle"
      font-family="Helvetica, Roboto, Arial, sans-serif" font-size="8.5" font-weight="bold"
      fill="${tones.red.foreground}">${escapeHtml(text.toUpperCase())}</text>
  </svg>`;
}

/** Repeats `text` down the left edge of every page. It is a tiled background, which WebKit prints too. */
export function buildWatermarkStyles(text: string): Markup {
  const tileUri = `data:image/svg+xml;charset=utf-8,${encodeURIComponent(renderWatermarkTile(text))}`;
  return {
    html: `main {
  padding-left: ${WATERMARK.width + WATERMARK.contentGap}pt;
  background: url("${tileUri}") repeat-y;
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
}`,
  };
}
