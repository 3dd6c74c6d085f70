import { File, Paths } from 'expo-file-system';
import { type FilePrintOptions, type FilePrintResult, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createParentDirectory } from '../files/createParentDirectory';
import { A4_SIZE_POINTS, addPageMargins, PAGE_MARGIN_POINTS } from './pageLayout';
import type { PdfGateway } from './PdfGateway';

const PRINT_TIMEOUT_MS = 60_000;

/** The `margins` option works only on iOS, which could add a CSS margin to it. */
function getPrintOptions(html: string): FilePrintOptions {
  if (Platform.OS === 'android') {
    return { ...A4_SIZE_POINTS, html: addPageMargins(html), textZoom: 100 };
  }
  const margin = PAGE_MARGIN_POINTS;
  return {
    ...A4_SIZE_POINTS,
    html,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  };
}

/** `printToFileAsync` never settles when the process of its web view is terminated. */
function printWithTimeout(html: string): Promise<FilePrintResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No PDF within ${PRINT_TIMEOUT_MS} ms`)),
      PRINT_TIMEOUT_MS,
    );
    printToFileAsync(getPrintOptions(html))
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

export const expoPdfGateway: PdfGateway = {
  async createPdf(html, fileName) {
    const { uri } = await printWithTimeout(html);
    const target = new File(Paths.cache, 'reports', fileName);
    createParentDirectory(target);
    await new File(uri).move(target, { overwrite: true });
    return target.uri;
  },

  sharePdf: (uri) => shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
};
