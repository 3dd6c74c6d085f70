import type { PushGateway } from './PushGateway';

/** Wheeltap uses no push vendor. A company that has one implements `PushGateway` for it. */
export const emptyPushGateway: PushGateway = {
  register: () => Promise.resolve(),
  onMessage: () => () => undefined,
};
