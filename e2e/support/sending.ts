import { randomInt } from 'node:crypto';

import type { Page } from '@playwright/test';

import { calculateCheckDigit } from '@/domain/carNumber';
import type { Inspection } from '@/domain/inspection';
import { buildInspection, completeInspection, getSampleCar } from '@dev/testing/sampleData';

import { company } from './company';
import { seedInspection } from './seedInspection';

/** Stores a ready inspection of a car that no other test uses. */
export async function seedReadyInspection(page: Page, photoCount = 1) {
  const digits = String(randomInt(5_000_000, 7_000_000));
  const car = { ...getSampleCar(), number: digits + calculateCheckDigit(digits) };
  const inspection = completeInspection(buildInspection(car), photoCount);
  await seedInspection(page, inspection);
  return inspection;
}

/** Makes accounting refuse the next conclusion about the inspection's car. */
export async function refuseNextDelivery({ car }: Inspection, text: string) {
  await company.post('/failures', {
    operation: 'postConclusion',
    subject: car.number,
    status: 422,
    text,
    count: 1,
  });
}
