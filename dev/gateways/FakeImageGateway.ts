import type { ImageGateway, ResizeOptions } from '@/device/images/ImageGateway';

import type { FakeFileGateway, FileBytes } from './FakeFileGateway';

export type JpegResizer = (source: FileBytes, options: ResizeOptions) => Promise<FileBytes>;

/** Copies the source unchanged unless it is given a `resizeJpeg`. */
export class FakeImageGateway implements ImageGateway {
  readonly resizeCalls: ResizeOptions[] = [];
  private isFailing = false;

  constructor(
    private readonly files: FakeFileGateway,
    private readonly resizeJpeg: JpegResizer = (source) => Promise.resolve(source),
  ) {}

  async resizeToJpeg(sourceUri: string, options: ResizeOptions): Promise<string> {
    if (this.isFailing) throw new Error(`Cannot decode the image at ${sourceUri}`);
    this.resizeCalls.push(options);
    const bytes = await this.resizeJpeg(this.files.readUri(sourceUri), options);
    return this.files.createTemporaryFile('jpg', bytes);
  }

  setFailing(isFailing: boolean): void {
    this.isFailing = isFailing;
  }
}
