import type { FileBytes } from '../../gateways/FakeFileGateway';

const DATABASE_NAME = 'wheeltap-files';
const STORE_NAME = 'files';

interface StoredFile {
  key: string;
  bytes: FileBytes;
}

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(new Error('IndexedDB request failed', { cause: request.error }));
  });
}

/** A map held in memory, because `FileGateway` reads synchronously, and copied to IndexedDB. */
export class IndexedDbFileStore extends Map<string, FileBytes> {
  private constructor(
    private readonly database: IDBDatabase,
    files: StoredFile[],
  ) {
    super();
    for (const { key, bytes } of files) super.set(key, bytes);
  }

  static async open(): Promise<IndexedDbFileStore> {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () =>
      request.result.createObjectStore(STORE_NAME, { keyPath: 'key' });
    const database = await waitForResult(request);
    const store = database.transaction(STORE_NAME).objectStore(STORE_NAME);
    return new IndexedDbFileStore(database, await waitForResult<StoredFile[]>(store.getAll()));
  }

  override set(key: string, bytes: FileBytes): this {
    this.openStore().put({ key, bytes });
    return super.set(key, bytes);
  }

  override delete(key: string): boolean {
    this.openStore().delete(key);
    return super.delete(key);
  }

  /** IndexedDB runs write transactions in order, so this one starts after the earlier ones commit. */
  async waitForWrites(): Promise<void> {
    await waitForResult(this.openStore().count());
  }

  private openStore(): IDBObjectStore {
    return this.database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);
  }
}
