import type { FileGateway } from '@/device/files/FileGateway';

import { encodeBase64 } from './media/base64';

export type FileBytes = Uint8Array<ArrayBuffer>;

/** Keys are `documents/<path>` and `cache/<name>`. */
export type FileStore = Map<string, FileBytes>;

export interface FileState {
  /** Part of every URI, like the iOS container directory. */
  containerNumber: number;
  temporaryFileCount: number;
  freeBytes: number | null;
  areWritesFailing: boolean;
}

const DOCUMENTS = 'documents/';
const CACHE = 'cache/';

export class FakeFileGateway implements FileGateway {
  constructor(
    private readonly state: FileState,
    readonly store: FileStore,
  ) {}

  getUri(path: string): string {
    return this.convertKeyToUri(DOCUMENTS + path);
  }

  async moveToDocuments(temporaryUri: string, path: string): Promise<void> {
    await Promise.resolve();
    this.writeFile(path, this.readUri(temporaryUri));
    this.deleteTemporaryFile(temporaryUri);
  }

  async copyFile(sourcePath: string, targetPath: string): Promise<void> {
    await Promise.resolve();
    this.writeFile(targetPath, this.readKey(DOCUMENTS + sourcePath));
  }

  getSizeBytes(path: string): number | null {
    return this.store.get(DOCUMENTS + path)?.length ?? null;
  }

  deleteFile(path: string): void {
    this.store.delete(DOCUMENTS + path);
  }

  hasTemporaryFile(temporaryUri: string): boolean {
    return this.store.has(this.convertUriToKey(temporaryUri));
  }

  deleteTemporaryFile(temporaryUri: string): void {
    this.store.delete(this.convertUriToKey(temporaryUri));
  }

  listFiles(directory: string): string[] {
    const prefix = directory.replace(/\/?$/, '/');
    return this.listAllFiles().filter(
      (path) => path.startsWith(prefix) && !path.includes('/', prefix.length),
    );
  }

  async readBase64(path: string): Promise<string> {
    await Promise.resolve();
    return encodeBase64(this.readKey(DOCUMENTS + path));
  }

  appendToForm(form: FormData, fieldName: string, path: string, mimeType: string): void {
    const blob = new Blob([this.readKey(DOCUMENTS + path)], { type: mimeType });
    form.append(fieldName, blob, path.slice(path.lastIndexOf('/') + 1));
  }

  getFreeBytes(): number | null {
    return this.state.freeBytes;
  }

  /** Changes only the reported value. Null means that the system does not report it. */
  setFreeBytes(freeBytes: number | null): void {
    this.state.freeBytes = freeBytes;
  }

  /** While true, every write fails for lack of space. */
  setWritesFailing(areWritesFailing: boolean): void {
    this.state.areWritesFailing = areWritesFailing;
  }

  /** Invalidates every earlier URI and keeps the files, as an app update does on iOS. */
  moveDocumentsRoot(): void {
    this.state.containerNumber += 1;
  }

  clearCache(): void {
    for (const key of this.listKeys(CACHE)) this.store.delete(key);
  }

  listAllFiles(): string[] {
    return this.listKeys(DOCUMENTS).map((key) => key.slice(DOCUMENTS.length));
  }

  listTemporaryUris(): string[] {
    return this.listKeys(CACHE).map((key) => this.convertKeyToUri(key));
  }

  writeFile(path: string, bytes: FileBytes): void {
    this.writeKey(DOCUMENTS + path, bytes);
  }

  /** Returns the temporary URI. */
  createTemporaryFile(extension: string, bytes: FileBytes): string {
    this.state.temporaryFileCount += 1;
    const key = `${CACHE}${this.state.temporaryFileCount}.${extension}`;
    this.writeKey(key, bytes);
    return this.convertKeyToUri(key);
  }

  /** Throws when `uri` names no file. */
  readUri(uri: string): FileBytes {
    return this.readKey(this.convertUriToKey(uri));
  }

  private convertKeyToUri(key: string): string {
    return this.getContainerUri() + key;
  }

  private convertUriToKey(uri: string): string {
    return uri.replace(this.getContainerUri(), '');
  }

  private getContainerUri(): string {
    return `file:///container-${this.state.containerNumber}/`;
  }

  private listKeys(prefix: string): string[] {
    return [...this.store.keys()].filter((key) => key.startsWith(prefix));
  }

  private readKey(key: string): FileBytes {
    const bytes = this.store.get(key);
    if (!bytes) throw new Error(`ENOENT (No such file or directory): ${key}`);
    return bytes;
  }

  private writeKey(key: string, bytes: FileBytes): void {
    if (this.state.areWritesFailing) throw new Error(`ENOSPC (No space left on device): ${key}`);
    this.store.set(key, bytes);
  }
}
