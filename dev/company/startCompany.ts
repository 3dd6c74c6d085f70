import { once } from 'node:events';

import express, { type ErrorRequestHandler } from 'express';
import { z } from 'zod';

import { CompanyState } from './CompanyState';
import { createControlRouter } from './controlRoutes';
import { createSmtpServer } from './createSmtpServer';
import { createAccountingRouter, createSmsGatewayRouter } from './systemRoutes';

const HOST = '127.0.0.1';

interface CompanyOptions {
  httpPort: number;
  smtpPort: number;
  /** Makes the server mirror the stand-in's records without waiting for its schedule. */
  syncServer: () => Promise<void>;
}

const handleValidationError: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof z.ZodError) response.status(400).json({ text: z.prettifyError(error) });
  else next(error);
};

/** Serves the SMS gateway, accounting and SMTP on loopback until the process exits. */
export async function startCompany({
  httpPort,
  smtpPort,
  syncServer,
}: CompanyOptions): Promise<void> {
  const state = new CompanyState();

  const httpServer = express()
    .set('json spaces', 2)
    .use(express.json({ limit: '10mb' }))
    .use('/sms-gateway', createSmsGatewayRouter(state))
    .use('/accounting', createAccountingRouter(state))
    .use(createControlRouter(state, syncServer))
    .use(handleValidationError)
    .listen(httpPort, HOST);
  await once(httpServer, 'listening');

  const smtpServer = createSmtpServer(state)
    .on('error', (error) => console.error(`SMTP stand-in: ${error.message}`))
    .listen(smtpPort, HOST);
  await once(smtpServer, 'listening');
}
