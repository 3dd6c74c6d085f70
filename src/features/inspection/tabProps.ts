export interface TabProps {
  inspectionId: string;
  /** True while the inspection is queued or sent. */
  isReadOnly: boolean;
}
