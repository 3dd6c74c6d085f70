import { developmentStack, getLocalUrl, testStack } from '@dev/scripts/stack/stackConfigs';

/** When true, the tests start nothing and run against a running `npm run dev`. */
export const reusesDevelopmentStack = process.env.E2E_REUSE_DEV_STACK === '1';

const { ports } = reusesDevelopmentStack ? developmentStack : testStack;

export const apiUrl = getLocalUrl(ports.api);
export const companyUrl = getLocalUrl(ports.company);
export const previewUrl = getLocalUrl(ports.preview);
