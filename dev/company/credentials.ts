export const SMS_GATEWAY_TOKEN = 'development-sms-gateway-token';
export const ACCOUNTING_TOKEN = 'development-accounting-token';
/** The token with which accounting downloads media from the server. */
export const ACCOUNTING_MEDIA_TOKEN = 'development-accounting-media-token';
