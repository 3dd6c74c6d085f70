/** Maximum lengths and counts. The server refuses a conclusion that exceeds one. */
export const LIMITS = {
  findingTextLength: 2000,
  descriptionLength: 2000,
  summaryLength: 4000,
  stationNameLength: 200,
  equipmentNoteLength: 500,
  equipmentQuantity: 999,
  findingCount: 100,
  photoCount: 10,
  voiceNoteCount: 5,
  voiceNoteDurationSec: 120,
} as const;
