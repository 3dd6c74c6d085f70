import type { PdfGateway } from '@/device/pdf/PdfGateway';
import { addPageMargins } from '@/device/pdf/pageLayout';

export interface FakePdf {
  uri: string;
  fileName: string;
  /** With the `@page` rule that the real gateway adds on Android. */
  html: string;
}

export type PrintOutcome = 'pdf' | 'failure';

export type ShareSheet = (pdf: FakePdf) => Promise<void>;

export class FakePdfGateway implements PdfGateway {
  readonly createdPdfs: FakePdf[] = [];
  readonly sharedPdfs: FakePdf[] = [];
  private nextOutcome: PrintOutcome = 'pdf';

  constructor(private readonly showShareSheet: ShareSheet = () => Promise.resolve()) {}

  createPdf(html: string, fileName: string): Promise<string> {
    const outcome = this.nextOutcome;
    this.nextOutcome = 'pdf';
    if (outcome === 'failure') return Promise.reject(new Error(`Cannot print ${fileName}`));
    const uri = `file:///cache/reports/${fileName}`;
    this.createdPdfs.push({ uri, fileName, html: addPageMargins(html) });
    return Promise.resolve(uri);
  }

  sharePdf(uri: string): Promise<void> {
    const pdf = this.createdPdfs.findLast((createdPdf) => createdPdf.uri === uri);
    if (!pdf) return Promise.reject(new Error(`No PDF exists at ${uri}`));
    this.sharedPdfs.push(pdf);
    return this.showShareSheet(pdf);
  }

  /** Applies to one `createPdf` call. */
  setNextOutcome(outcome: PrintOutcome): void {
    this.nextOutcome = outcome;
  }
}
