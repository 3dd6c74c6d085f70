import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { expoPdfGateway } from './expoPdfGateway';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const HTML = '<!doctype html><html><head></head><body>Report</body></html>';
const printMock = jest.mocked(printToFileAsync);

beforeEach(() => {
  printMock.mockImplementation(async (options) => {
    const file = new File(Paths.cache, 'random.pdf');
    await file.write(options!.html!);
    return { uri: file.uri, numberOfPages: 1 };
  });
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('prints A4 with native margins and no CSS margins on iOS', async () => {
  await expoPdfGateway.createPdf(HTML, 'report.pdf');

  expect(printMock).toHaveBeenLastCalledWith({
    html: HTML,
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  });
});

it('prints A4 with CSS margins and unscaled text on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await expoPdfGateway.createPdf(HTML, 'report.pdf');

  expect(printMock).toHaveBeenLastCalledWith({
    html: expect.stringMatching(/@page {.*margin: 40pt.*<\/head>/),
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

it('replaces an earlier export of the same name', async () => {
  await expoPdfGateway.createPdf(HTML, 'report.pdf');
  const file = new File(await expoPdfGateway.createPdf('Revised', 'report.pdf'));

  expect([file.name, await file.text()]).toEqual(['report.pdf', 'Revised']);
});

it('rejects when the renderer never responds', async () => {
  jest.useFakeTimers();
  printMock.mockReturnValue(new Promise(() => {}));
  const pdf = expoPdfGateway.createPdf(HTML, 'report.pdf');
  jest.runAllTimers();

  await expect(pdf).rejects.toThrow('No PDF within');
});
