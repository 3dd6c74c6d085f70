import path from 'node:path';

export const repositoryDirectory = path.resolve(__dirname, '../../..');
export const serverDirectory = path.join(repositoryDirectory, 'server');
export const previewDirectory = path.join(repositoryDirectory, 'dev');

export interface StackConfig {
  ports: { api: number; company: number; smtp: number; preview: number };
  /** The interface on which the API listens. */
  apiHost: string;
  /** Media files, the beat schedule and build output. */
  stateDirectory: string;
  databaseUrl: string;
  redisUrl: string;
}

function replacePath(url: string, pathname: string): string {
  return Object.assign(new URL(url), { pathname }).href;
}

export const developmentStack: StackConfig = {
  ports: { api: 8000, company: 8025, smtp: 8026, preview: 8082 },
  apiHost: '0.0.0.0',
  stateDirectory: path.join(repositoryDirectory, '.local/dev'),
  databaseUrl:
    process.env.DATABASE_URL ?? 'postgresql://postgres:postgres@127.0.0.1:5432/wheeltap_dev',
  redisUrl: process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/7',
};

/** Shares the PostgreSQL and Redis servers with `developmentStack`, and nothing else. */
export const testStack: StackConfig = {
  ports: { api: 8100, company: 8125, smtp: 8126, preview: 8182 },
  apiHost: '127.0.0.1',
  stateDirectory: path.join(repositoryDirectory, '.local/e2e'),
  databaseUrl: replacePath(developmentStack.databaseUrl, 'wheeltap_e2e'),
  redisUrl: replacePath(developmentStack.redisUrl, '8'),
};

export function getLocalUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}
