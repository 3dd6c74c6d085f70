import { Directory, File, Paths } from 'expo-file-system';

import { expoFileGateway as files } from './expoFileGateway';

async function storeDocument(path: string, content: string) {
  const temporaryFile = new File(Paths.cache, 'capture.jpg');
  await temporaryFile.write(content);
  await files.moveToDocuments(temporaryFile.uri, path);
  return temporaryFile;
}

afterEach(() => {
  jest.restoreAllMocks();
  const directory = new Directory(Paths.document, 'media');
  if (directory.exists) directory.delete();
});

it('moves a temporary file into directories that do not exist yet', async () => {
  const temporaryFile = await storeDocument('media/photos/a.jpg', 'abc');

  expect(await files.readBase64('media/photos/a.jpg')).toBe('YWJj');
  expect(temporaryFile.exists).toBe(false);
});

it('replaces an existing file', async () => {
  await storeDocument('media/a.jpg', 'abc');
  await storeDocument('media/a.jpg', 'abcde');

  expect(files.getSizeBytes('media/a.jpg')).toBe(5);
});

it('keeps the source of a copy', async () => {
  await storeDocument('media/a.jpg', 'abc');
  await files.copyFile('media/a.jpg', 'media/copies/b.jpg');

  expect(['media/a.jpg', 'media/copies/b.jpg'].map(files.getSizeBytes)).toEqual([3, 3]);
});

it('lists the relative paths of files and omits subdirectories', async () => {
  await storeDocument('media/a.jpg', 'abc');
  await storeDocument('media/nested/b.jpg', 'abc');

  expect(files.listFiles('media')).toEqual(['media/a.jpg']);
});

it('lists no files in a missing directory', () => {
  expect(files.listFiles('media')).toEqual([]);
});

it('deletes a file idempotently', async () => {
  await storeDocument('media/a.jpg', 'abc');
  files.deleteFile('media/a.jpg');
  files.deleteFile('media/a.jpg');

  expect(files.getSizeBytes('media/a.jpg')).toBeNull();
});

it('resolves a path against the current documents directory', () => {
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(new Directory('file:///updated/'));

  expect(files.getUri('media/a.jpg')).toBe('file:///updated/media/a.jpg');
});

it('adds a form part with the URI, name and type that Android requires', () => {
  const form = { append: jest.fn() };
  files.appendToForm(form as unknown as FormData, 'file', 'media/a.jpg', 'image/jpeg');

  expect(form.append).toHaveBeenCalledWith('file', {
    uri: files.getUri('media/a.jpg'),
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

it('reports unknown free space as null', () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(undefined as never);

  expect(files.getFreeBytes()).toBeNull();
});
