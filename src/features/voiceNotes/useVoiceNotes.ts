import type { VoiceNote } from '@/domain/finding';
import { findFinding } from '@/domain/inspection';
import { useInspection } from '@/shared/hooks/useInspection';

export function useVoiceNotes(inspectionId: string, findingId: string): VoiceNote[] {
  const { data } = useInspection(
    inspectionId,
    (inspection) => findFinding(inspection, findingId)?.voiceNotes ?? [],
  );
  return data ?? [];
}
