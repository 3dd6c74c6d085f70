import type { AxiosAdapter } from 'axios';

/**
 * Aborts a request `config.timeout` ms after its start. React Native on iOS passes XHR's timeout to
 * `NSURLRequest.timeoutInterval`, an idle timeout that each received byte restarts.
 */
export function withTotalTimeout(adapter: AxiosAdapter): AxiosAdapter {
  return async (config) => {
    const { signal, timeout } = config;
    if (!timeout) return adapter(config);
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, timeout);
    signal?.addEventListener?.('abort', abortRequest);
    try {
      return await adapter({ ...config, signal: controller.signal });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener?.('abort', abortRequest);
    }
  };
}
