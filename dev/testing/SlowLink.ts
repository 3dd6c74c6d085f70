import { AxiosError, CanceledError } from 'axios';
import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

const TICK_MS = 250;

interface SlowLinkOptions {
  bitsPerSecond: number;
  /** Every request in flight fails at each multiple of this time since the link was created. */
  dropIntervalMs: number;
}

export interface Transfer {
  /** Null for a request that is not an upload. */
  mediaId: string | null;
  sentBytes: number;
  /** The whole body reached the server. */
  isComplete: boolean;
}

function getBodyBytes({ data }: InternalAxiosRequestConfig): number {
  if (data instanceof FormData) return (data.get('file') as Blob).size;
  return typeof data === 'string' ? new TextEncoder().encode(data).length : 0;
}

/**
 * A narrow uplink that drops at intervals, with no connectivity event. Concurrent request bodies share
 * its bandwidth, and responses are not delayed. It runs on timers, so fake timers speed it up.
 */
export class SlowLink {
  /** One entry per request that has a body, oldest first. */
  readonly transfers: Transfer[] = [];
  private readonly createdAt = Date.now();
  private activeCount = 0;

  constructor(private readonly options: SlowLinkOptions) {}

  wrapAdapter(adapter: AxiosAdapter): AxiosAdapter {
    return async (config) => {
      const totalBytes = getBodyBytes(config);
      if (totalBytes > 0) {
        this.activeCount += 1;
        await this.transferBody(config, totalBytes).finally(() => (this.activeCount -= 1));
      }
      return adapter(config);
    };
  }

  private getDropCount(): number {
    return Math.floor((Date.now() - this.createdAt) / this.options.dropIntervalMs);
  }

  private async transferBody(
    config: InternalAxiosRequestConfig,
    totalBytes: number,
  ): Promise<void> {
    const mediaId = config.data instanceof FormData ? (config.data.get('mediaId') as string) : null;
    const transfer = { mediaId, sentBytes: 0, isComplete: false };
    this.transfers.push(transfer);
    const startedAt = Date.now();
    const initialDropCount = this.getDropCount();

    while (transfer.sentBytes < totalBytes) {
      await new Promise((resolve) => setTimeout(resolve, TICK_MS));
      if (config.signal?.aborted) throw new CanceledError(undefined, config);
      if (config.timeout && Date.now() - startedAt >= config.timeout) {
        throw new AxiosError(
          `timeout of ${config.timeout}ms exceeded`,
          AxiosError.ECONNABORTED,
          config,
        );
      }
      if (this.getDropCount() > initialDropCount)
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

      const tickBytes = ((this.options.bitsPerSecond / 8) * (TICK_MS / 1000)) / this.activeCount;
      const bytes = Math.min(tickBytes, totalBytes - transfer.sentBytes);
      transfer.sentBytes += bytes;
      const loaded = transfer.sentBytes;
      config.onUploadProgress?.({
        loaded,
        bytes,
        total: totalBytes,
        progress: loaded / totalBytes,
        lengthComputable: true,
        upload: true,
      });
    }
    transfer.isComplete = true;
  }
}
