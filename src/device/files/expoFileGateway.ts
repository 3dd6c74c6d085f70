import { Directory, File, Paths } from 'expo-file-system';

import { createParentDirectory } from './createParentDirectory';
import type { FileGateway } from './FileGateway';

function getDocument(path: string): File {
  return new File(Paths.document, path);
}

function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

export const expoFileGateway: FileGateway = {
  getUri: (path) => getDocument(path).uri,

  async moveToDocuments(temporaryUri, path) {
    const target = getDocument(path);
    createParentDirectory(target);
    await new File(temporaryUri).move(target, { overwrite: true });
  },

  async copyFile(sourcePath, targetPath) {
    const target = getDocument(targetPath);
    createParentDirectory(target);
    await getDocument(sourcePath).copy(target, { overwrite: true });
  },

  getSizeBytes(path) {
    const file = getDocument(path);
    return file.exists ? file.size : null;
  },

  deleteFile: (path) => deleteIfExists(getDocument(path)),

  hasTemporaryFile: (temporaryUri) => new File(temporaryUri).exists,

  deleteTemporaryFile: (temporaryUri) => deleteIfExists(new File(temporaryUri)),

  listFiles(path) {
    const directory = new Directory(Paths.document, path);
    if (!directory.exists) return [];
    const files = directory.list().filter((entry) => entry instanceof File);
    return files.map((file) => Paths.join(path, file.name));
  },

  readBase64: (path) => getDocument(path).base64(),

  appendToForm(form, fieldName, path, mimeType) {
    const { uri, name } = getDocument(path);
    // React Native's XMLHttpRequest streams a part of this shape from disk. `fetch` refuses it.
    form.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
  },

  // The type says number, but iOS returns nothing when it cannot read the volume's attributes.
  getFreeBytes: () => Paths.availableDiskSpace ?? null,
};
