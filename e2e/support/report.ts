import { execFileSync } from 'node:child_process';

import { expect, test } from '@playwright/test';
import type { Page } from '@playwright/test';

import { A4_SIZE_POINTS, PAGE_MARGIN_POINTS } from '@/device/pdf/pageLayout';

import { pressButton } from './interactions';

/** Taps Save PDF, closes the share sheet and returns the file that it offered. */
export async function sharePdf(page: Page, buttonName = 'Save PDF') {
  await pressButton(page, buttonName);
  const shareSheet = page.getByRole('dialog', { name: 'Share sheet' });
  await expect(shareSheet).toContainText('.pdf');
  await shareSheet.getByRole('button', { name: 'Close' }).click();
  return page.evaluate(() => window.wheeltapDev.device.pdf.sharedPdfs.at(-1)!);
}

/** Counts the red pixels in the leftmost 14 pt of a page's content, the area of the watermark. */
function countWatermarkPixels(path: string, pageNumber: number) {
  const [width, height] = [14, A4_SIZE_POINTS.height];
  const options = `-r 72 -f ${pageNumber} -l ${pageNumber} -x ${PAGE_MARGIN_POINTS} -W ${width} -H ${height}`;
  const pixels = execFileSync('pdftoppm', [...options.split(' '), path]).subarray(
    -3 * width * height,
  );
  return pixels.filter((red, index) => index % 3 === 0 && red - pixels[index + 1]! > 100).length;
}

/** Prints `html` with Chromium into the test's output directory, and reads it back with Poppler. */
export async function printReport(page: Page, html: string) {
  const path = test.info().outputPath('report.pdf');
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  await printPage.pdf({ path, preferCSSPageSize: true });
  await printPage.close();

  const rawText = execFileSync('pdftotext', ['-raw', path, '-'], { encoding: 'utf8' });
  const pageTexts = rawText
    .split('\f')
    .slice(0, -1)
    .map((text) => text.replace(/\s+/g, ' '));
  const imageRows = execFileSync('pdfimages', ['-list', path], { encoding: 'utf8' })
    .trim()
    .split('\n')
    .slice(2);
  const images = imageRows.map((row) => {
    const [, , , width, height] = row.trim().split(/\s+/).map(Number);
    return { width, height };
  });
  const watermarkPixelCounts = pageTexts.map((_, index) => countWatermarkPixels(path, index + 1));
  return { text: pageTexts.join(' '), pageTexts, images, watermarkPixelCounts };
}
