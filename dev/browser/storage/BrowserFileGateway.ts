import { FakeFileGateway, type FileBytes, type FileState } from '../../gateways/FakeFileGateway';
import type { IndexedDbFileStore } from './IndexedDbFileStore';

/** Gives documents `blob:` URLs, which image views can load and which last for one launch. */
export class BrowserFileGateway extends FakeFileGateway {
  private readonly urlsByContent = new WeakMap<FileBytes, string>();
  private readonly contentByUrl = new Map<string, FileBytes>();

  constructor(
    state: FileState,
    private readonly persistentStore: IndexedDbFileStore,
  ) {
    super(state, persistentStore);
  }

  override getUri(path: string): string {
    const fileUri = super.getUri(path);
    if (this.getSizeBytes(path) === null) return fileUri;
    const bytes = this.readUri(fileUri);
    let url = this.urlsByContent.get(bytes);
    if (!url) {
      url = URL.createObjectURL(new Blob([bytes]));
      this.urlsByContent.set(bytes, url);
      this.contentByUrl.set(url, bytes);
    }
    return url;
  }

  override readUri(uri: string): FileBytes {
    return this.contentByUrl.get(uri) ?? super.readUri(uri);
  }

  override async moveToDocuments(temporaryUri: string, path: string): Promise<void> {
    await super.moveToDocuments(temporaryUri, path);
    await this.persistentStore.waitForWrites();
  }

  override async copyFile(sourcePath: string, targetPath: string): Promise<void> {
    await super.copyFile(sourcePath, targetPath);
    await this.persistentStore.waitForWrites();
  }
}
