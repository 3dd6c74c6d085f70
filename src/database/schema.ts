import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Inspection } from '@/domain/inspection';
import type { InspectionStatus } from '@/domain/status';
import type {
  Car,
  Conclusion,
  Delivery,
  FaultReport,
  MeasurementTemplate,
  Station,
} from '@/shared/api/types';

/** SQLite uses an index on an expression only for a query that spells it the same way. */
export const IS_FAILED = sql`status = 'failed'`;

/**
 * An inspection is read and written whole, so `content` holds it and an edit is one atomic UPDATE.
 * The other columns are copies for lists. `content` is last, so that lists skip its pages.
 */
export const inspections = sqliteTable(
  'inspections',
  {
    id: text('id').primaryKey(),
    userId: text('user_id').notNull(),
    status: text('status').$type<InspectionStatus>().notNull(),
    carNumber: text('car_number').notNull(),
    stationName: text('station_name').notNull(),
    searchText: text('search_text').notNull(),
    checkedCount: integer('checked_count').notNull(),
    faultCount: integer('fault_count').notNull(),
    updatedAt: text('updated_at').notNull(),
    deliveryState: text('delivery_state').$type<Delivery['state']>(),
    content: text('content', { mode: 'json' }).$type<Inspection>().notNull(),
  },
  (table) => [
    index('inspections_by_status').on(table.status, table.userId, table.updatedAt),
    index('inspections_failed_first').on(table.userId, IS_FAILED, table.updatedAt),
  ],
);

/** The frozen request body of a queued or failed inspection, and its retry state. */
export const sendQueue = sqliteTable('send_queue', {
  inspectionId: text('inspection_id')
    .primaryKey()
    .references(() => inspections.id, { onDelete: 'cascade' }),
  attemptCount: integer('attempt_count').notNull(),
  /** Epoch milliseconds; null when the queue waits for a manual retry. */
  nextAttemptAt: integer('next_attempt_at'),
  body: text('body', { mode: 'json' }).$type<Conclusion>().notNull(),
});

/** A row exists from the server's confirmation of a file until the phone deletes its copy. */
export const uploads = sqliteTable(
  'uploads',
  {
    mediaId: text('media_id').primaryKey(),
    inspectionId: text('inspection_id')
      .notNull()
      .references(() => inspections.id, { onDelete: 'cascade' }),
    remoteUrl: text('remote_url').notNull(),
    /** When accounting received the conclusion that names the file, in the server's epoch milliseconds. */
    deliveredAt: integer('delivered_at'),
  },
  (table) => [index('uploads_by_inspection').on(table.inspectionId)],
);

export const stations = sqliteTable(
  'stations',
  {
    code: text('code').primaryKey(),
    name: text('name').notNull(),
    kind: text('kind').$type<Station['kind']>().notNull(),
    lat: real('lat').notNull(),
    lon: real('lon').notNull(),
  },
  (table) => [index('stations_by_position').on(table.lat, table.lon)],
);

export const faultCodes = sqliteTable('fault_codes', {
  code: text('code').primaryKey(),
  title: text('title').notNull(),
  measurementTemplates: text('measurement_templates', { mode: 'json' })
    .$type<MeasurementTemplate[]>()
    .notNull(),
});

/** The version of each catalog above. It is written in the transaction that replaces the rows. */
export const catalogVersions = sqliteTable('catalog_versions', {
  name: text('name').$type<'stations' | 'faultCodes'>().primaryKey(),
  etag: text('etag'),
  sizeBytes: integer('size_bytes').notNull(),
});

export interface CarSummary extends Pick<Car, 'type' | 'stationName' | 'detachedAt'> {
  faults: Pick<FaultReport, 'code' | 'title'>[];
}

/** `record` is last, so that lists skip its pages. */
export const cars = sqliteTable('cars', {
  number: text('number').primaryKey(),
  stationCode: text('station_code').notNull(),
  fetchedAt: text('fetched_at').notNull(),
  /** The latest download of detached cars that named this car; null when it is not in that list. */
  listingId: text('listing_id'),
  isLookedUp: integer('is_looked_up', { mode: 'boolean' }).notNull().default(false),
  summary: text('summary', { mode: 'json' }).$type<CarSummary>().notNull(),
  record: text('record', { mode: 'json' }).$type<Car>().notNull(),
});

/** Small JSON values: settings, resume records and markers of unfinished work. */
export const keyValues = sqliteTable('key_values', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }).notNull(),
});
