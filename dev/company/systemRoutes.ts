import { Router, type Request, type RequestHandler } from 'express';
import { z } from 'zod';

import { getPage } from '../data/getPage';
import type { CompanyState, ReceivedConclusion } from './CompanyState';
import { ACCOUNTING_TOKEN, SMS_GATEWAY_TOKEN } from './credentials';
import type { FailureRule } from './FailureRules';

const smsSchema = z.object({ phone: z.string(), text: z.string() });
const conclusionSchema = z.looseObject({ carNumber: z.string(), serverRef: z.string() });
const pageQuerySchema = z.object({ cursor: z.string().regex(/^\d*$/).nullable().default(null) });

function requireToken(token: string): RequestHandler {
  return (request, response, next) => {
    if (request.get('Authorization') === `Bearer ${token}`) next();
    else response.status(401).json({ text: 'The bearer token is missing or wrong.' });
  };
}

function applyFailureRules(
  state: CompanyState,
  operation: FailureRule['operation'],
  getSubject?: (request: Request) => string,
): RequestHandler {
  return (request, response, next) => {
    const rule = state.failures.consumeRule(operation, getSubject?.(request));
    if (rule) response.status(rule.status).json({ text: rule.text });
    else next();
  };
}

export function createSmsGatewayRouter(state: CompanyState): Router {
  return Router().post(
    '/',
    requireToken(SMS_GATEWAY_TOKEN),
    applyFailureRules(state, 'sendSms', (request) => smsSchema.parse(request.body).phone),
    (request, response) => {
      const sms = smsSchema.parse(request.body);
      state.sms.push(sms);
      console.log(`SMS to ${sms.phone}: ${sms.text}`);
      response.sendStatus(204);
    },
  );
}

export function createAccountingRouter(state: CompanyState): Router {
  const router = Router().use(requireToken(ACCOUNTING_TOKEN));

  const recordsByPath: Record<string, unknown[]> = {
    '/employees': state.records.employees,
    '/stations': state.records.stations,
    '/fault-codes': state.records.faultCodes,
    '/detached-cars': state.records.cars,
  };
  for (const [path, records] of Object.entries(recordsByPath)) {
    router.get(path, applyFailureRules(state, 'listRecords'), (request, response) => {
      response.json(getPage(records, pageQuerySchema.parse(request.query).cursor));
    });
  }

  router.get(
    '/cars/:number',
    applyFailureRules(state, 'getCar', (request) => String(request.params.number)),
    (request, response) => {
      const car = state.records.cars.find(({ number }) => number === request.params.number);
      if (car) response.json(car);
      else response.status(404).json({ text: 'The car is not registered.' });
    },
  );

  router.post(
    '/conclusions',
    applyFailureRules(
      state,
      'postConclusion',
      (request) => conclusionSchema.parse(request.body).carNumber,
    ),
    (request, response) => {
      const idempotencyKey = request.get('Idempotency-Key');
      if (!idempotencyKey) {
        response.status(400).json({ text: 'The Idempotency-Key header is missing.' });
        return;
      }
      const conclusions = state.conclusionsByIdempotencyKey;
      const conclusion = conclusions.get(idempotencyKey) ?? {
        ...(request.body as ReceivedConclusion),
        accountingReference: `ACC-${String(conclusions.size + 1).padStart(6, '0')}`,
      };
      conclusions.set(idempotencyKey, conclusion);
      response.json({ accountingReference: conclusion.accountingReference });
    },
  );

  return router;
}
