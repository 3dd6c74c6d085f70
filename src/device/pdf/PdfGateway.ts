export interface PdfGateway {
  /**
   * Prints `html` on A4 and resolves to the URI of a file named `fileName`.
   * The gateway sets the page margins, so `html` must have a `<head>` and no `@page` margin.
   * Rejects when printing fails or times out.
   */
  createPdf(html: string, fileName: string): Promise<string>;
  /** Resolves when the share sheet closes, whether or not the user shared the file. */
  sharePdf(uri: string): Promise<void>;
}
