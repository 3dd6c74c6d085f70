import path from 'node:path';

import {
  ACCOUNTING_MEDIA_TOKEN,
  ACCOUNTING_TOKEN,
  SMS_GATEWAY_TOKEN,
} from '../../company/credentials';
import { getLocalUrl, type StackConfig } from './stackConfigs';

export function createServerEnvironment(config: StackConfig): Record<string, string> {
  const { ports } = config;
  return {
    DATABASE_URL: config.databaseUrl,
    REDIS_URL: config.redisUrl,
    SECRET_KEY: 'development-secret-key-not-for-production',
    PUBLIC_URL: getLocalUrl(ports.api),
    MEDIA_DIRECTORY: path.join(config.stateDirectory, 'media'),
    CORS_ORIGINS: `${getLocalUrl(ports.preview)},http://localhost:${ports.preview}`,

    SMS_GATEWAY_URL: `${getLocalUrl(ports.company)}/sms-gateway`,
    SMS_GATEWAY_TOKEN,
    // Developers and tests sign in with the same few phone numbers many times a minute.
    SMS_RESEND_SECONDS: '0',
    SMS_HOURLY_LIMIT_PER_PHONE: '100000',
    SMS_HOURLY_LIMIT_PER_ADDRESS: '100000',

    ACCOUNTING_URL: `${getLocalUrl(ports.company)}/accounting`,
    ACCOUNTING_TOKEN,
    ACCOUNTING_MEDIA_TOKEN,

    MAIL_SERVER: '127.0.0.1',
    MAIL_PORT: String(ports.smtp),
    MAIL_USE_TLS: 'false',
    MAIL_DEFAULT_SENDER: 'wheeltap@example.com',
    MAIL_DISPATCH_ADDRESS: 'dispatch@example.com',
    MAIL_OPERATIONS_ADDRESS: 'operations@example.com',
  };
}
