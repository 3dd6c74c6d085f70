import type { components } from './generated/schema';

type Schemas = components['schemas'];

export type ApiErrorBody = Schemas['Error'];
export type AcceptedConclusion = Schemas['AcceptedConclusion'];
export type Car = Schemas['Car'];
export type CarPage = Schemas['CarPage'];
export type Conclusion = Schemas['Conclusion'];
export type ConclusionFinding = Schemas['ConclusionFinding'];
export type ConclusionPhoto = Schemas['ConclusionPhoto'];
export type Delivery = Schemas['Delivery'];
export type DeliveryList = Schemas['DeliveryList'];
export type EarlierInspection = Schemas['EarlierInspection'];
export type EquipmentItem = Schemas['EquipmentItem'];
export type FaultCatalog = Schemas['FaultCatalog'];
export type FaultCode = Schemas['FaultCode'];
export type FaultReport = Schemas['FaultReport'];
export type Fix = Schemas['Fix'];
export type LiveUpdate = Schemas['LiveUpdate'];
export type MeasurementTemplate = Schemas['MeasurementTemplate'];
export type ReleaseNote = Schemas['ReleaseNote'];
export type Session = Schemas['Session'];
export type SmsRequested = Schemas['SmsRequested'];
export type Station = Schemas['Station'];
export type StationList = Schemas['StationList'];
export type UploadedMedia = Schemas['UploadedMedia'];
export type User = Schemas['User'];

export type Contradiction = Conclusion['acknowledgedContradictions'][number];
export type DecisionAction = Conclusion['action'];
export type RepairType = Car['assignedRepairType'];
export type TransferVerdict = Conclusion['transferVerdict'];
export type Verdict = ConclusionFinding['verdict'];
