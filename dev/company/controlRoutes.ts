import { Router } from 'express';
import { z } from 'zod';

import type { CarRecord } from '../data/sampleRecords';
import type { CompanyState } from './CompanyState';
import { failureRuleSchema } from './FailureRules';

const employeeSchema = z.strictObject({ displayName: z.string(), phone: z.string() });
// The other fields are not validated, so that a test can serve a malformed record.
const carSchema = z.looseObject({});

function upsertRecord<Item>(records: Item[], key: keyof Item, record: Item): void {
  const index = records.findIndex((existing) => existing[key] === record[key]);
  records[index === -1 ? records.length : index] = record;
}

/** Routes that the real systems do not have: developers and tests inspect and configure the stand-in. */
export function createControlRouter(state: CompanyState, syncServer: () => Promise<void>): Router {
  const router = Router();

  router.get('/sms', (_request, response) => {
    response.json(state.sms);
  });
  router.get('/mail', (_request, response) => {
    response.json(state.mail);
  });
  router.get('/conclusions', (_request, response) => {
    response.json([...state.conclusionsByIdempotencyKey.values()]);
  });

  router.post('/failures', (request, response) => {
    response
      .status(201)
      .json({ id: state.failures.addRule(failureRuleSchema.parse(request.body)) });
  });
  router.delete('/failures/:id', (request, response) => {
    state.failures.removeRule(request.params.id);
    response.sendStatus(204);
  });

  router.put('/cars/:number', (request, response) => {
    const car = { ...carSchema.parse(request.body), number: request.params.number } as CarRecord;
    upsertRecord(state.records.cars, 'number', car);
    response.sendStatus(204);
  });
  router.put('/employees/:employeeId', (request, response) => {
    const employee = { ...employeeSchema.parse(request.body), ...request.params };
    upsertRecord(state.records.employees, 'employeeId', employee);
    response.sendStatus(204);
  });

  // One at a time: a sync that read an older listing would unlist the records of a newer one.
  let latestSync = Promise.resolve();
  router.post('/sync', async (_request, response) => {
    latestSync = latestSync.then(syncServer, syncServer);
    await latestSync;
    response.sendStatus(204);
  });

  return router;
}
