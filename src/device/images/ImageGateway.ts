export interface ResizeOptions {
  maxSidePixels: number;
  /** JPEG quality, 0 to 1. */
  quality: number;
}

export interface ImageGateway {
  /** Writes an upright JPEG, never enlarged, and resolves to its temporary URI. */
  resizeToJpeg(sourceUri: string, options: ResizeOptions): Promise<string>;
}
