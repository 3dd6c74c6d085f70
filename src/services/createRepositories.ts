import type { QueryClient } from '@tanstack/react-query';

import { createCarRepository } from '@/database/carRepository';
import type { CarRepository } from '@/database/carRepository';
import { createCatalogRepository } from '@/database/catalogRepository';
import type { CatalogRepository } from '@/database/catalogRepository';
import type { Database } from '@/database/createDatabase';
import { createInspectionListRepository } from '@/database/inspectionListRepository';
import type { InspectionListRepository } from '@/database/inspectionListRepository';
import { createDeliveryRepository } from '@/database/deliveryRepository';
import type { DeliveryRepository } from '@/database/deliveryRepository';
import { createInspectionRepository } from '@/database/inspectionRepository';
import type { InspectionListener, InspectionRepository } from '@/database/inspectionRepository';
import { createKeyValueRepository } from '@/database/keyValueRepository';
import type { KeyValueRepository } from '@/database/keyValueRepository';
import { createSendQueueRepository } from '@/database/sendQueueRepository';
import type { SendQueueRepository } from '@/database/sendQueueRepository';
import { createUploadRepository } from '@/database/uploadRepository';
import type { UploadRepository } from '@/database/uploadRepository';
import type { Clock } from '@/device/clock/Clock';
import { queryKeys } from '@/shared/api/queryKeys';

export interface Repositories {
  cars: CarRepository;
  catalogs: CatalogRepository;
  inspectionList: InspectionListRepository;
  deliveries: DeliveryRepository;
  inspections: InspectionRepository;
  keyValues: KeyValueRepository;
  sendQueue: SendQueueRepository;
  uploads: UploadRepository;
}

/** Every committed change of an inspection goes straight into `queryClient`. */
export function createRepositories(
  database: Database,
  clock: Clock,
  queryClient: QueryClient,
): Repositories {
  const publishInspection: InspectionListener = (id, inspection) => {
    queryClient.setQueryData(queryKeys.inspection(id), inspection);
    void queryClient.invalidateQueries({ queryKey: queryKeys.inspectionLists });
  };

  return {
    cars: createCarRepository(database),
    catalogs: createCatalogRepository(database),
    inspectionList: createInspectionListRepository(database),
    deliveries: createDeliveryRepository(database, publishInspection),
    inspections: createInspectionRepository(database, clock, publishInspection),
    keyValues: createKeyValueRepository(database),
    sendQueue: createSendQueueRepository(database, publishInspection),
    uploads: createUploadRepository(database),
  };
}
