/** Every `path` is relative to the documents directory, whose absolute location can change. */
export interface FileGateway {
  /** A URI for image views, the audio player and the gallery. Valid for this launch only. */
  getUri(path: string): string;
  /** Creates missing directories and replaces an existing file. */
  moveToDocuments(temporaryUri: string, path: string): Promise<void>;
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Null when the file does not exist. */
  getSizeBytes(path: string): number | null;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): void;
  hasTemporaryFile(temporaryUri: string): boolean;
  /** Does nothing when the file does not exist. */
  deleteTemporaryFile(temporaryUri: string): void;
  /** Relative paths of the files directly inside `directory`; empty when it does not exist. */
  listFiles(directory: string): string[];
  readBase64(path: string): Promise<string>;
  /** Adds the file to a multipart body in the form that the platform's HTTP stack streams. */
  appendToForm(form: FormData, fieldName: string, path: string, mimeType: string): void;
  /** Null when the system does not report it. */
  getFreeBytes(): number | null;
}
