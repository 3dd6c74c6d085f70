import { act, screen, waitFor } from '@testing-library/react-native';

import migrations from '@/database/migrations/bundle.json';
import { setFindingFields, setSummary } from '@/domain/inspectionEdits';
import { pressButton } from '@dev/testing/interactions';
import { openInspectionScreen } from '@dev/testing/openInspectionScreen';
import { waitForMountTimers } from '@dev/testing/openOverview';
import { renderMainScreens } from '@dev/testing/renderMainScreens';
import { applyEdits, SAMPLE_FIX } from '@dev/testing/sampleData';
import { buildConfirmedInspection, buildDetailedInspection } from '@dev/testing/sampleInspections';
import { restartSignedInApp } from '@dev/testing/testServices';

async function shareHtml({ device }) {
  await pressButton('Save PDF');
  await waitFor(() => expect(device.pdf.sharedPdfs).toHaveLength(1));
  await screen.findByRole('button', { name: 'Save PDF', busy: false });
  return device.pdf.sharedPdfs[0].html;
}

function countImages(html) {
  return html.split('src="data:image/jpeg;base64,/9j/').length - 1;
}

test('a PDF is made offline, with every thumbnail inlined', async () => {
  const app = await openInspectionScreen('Report', buildDetailedInspection());
  await act(() => app.device.network.setConnected(false));

  expect(countImages(await shareHtml(app))).toBe(4);
});

test('thumbnails are found after an app update that moves the documents directory and migrates the schema', async () => {
  const app = await openInspectionScreen('Report', buildDetailedInspection());
  await screen.unmount();
  app.device.files.moveDocumentsRoot();
  migrations.push('ALTER TABLE inspections ADD COLUMN added_later TEXT');
  const restartedApp = await restartSignedInApp(app).finally(() => migrations.pop());
  await renderMainScreens(restartedApp);
  await waitForMountTimers();

  expect(await restartedApp.device.sql.query('PRAGMA user_version', [])).toEqual([
    [migrations.length + 1],
  ]);
  expect(countImages(await shareHtml(restartedApp))).toBe(4);
});

test('a missing thumbnail is marked, and the other photos are printed', async () => {
  const inspection = buildDetailedInspection();
  const app = await openInspectionScreen('Report', inspection);
  app.device.files.deleteFile(inspection.photos[0].thumbnailPath);

  const html = await shareHtml(app);

  expect(html).toContain('Photo file is missing');
  expect(countImages(html)).toBe(3);
});

test('entered and catalog text stays text, with its line breaks', async () => {
  const text = '</head><script>x</script> $& {{count}} $t(title)\nline 2';
  const confirmed = buildConfirmedInspection(text);
  const inspection = applyEdits(
    { ...confirmed, stationName: text, car: { ...confirmed.car, owner: text } },
    setFindingFields(confirmed.findings[0].id, { text }),
    setSummary(text),
  );
  const app = await openInspectionScreen('Report', inspection);

  const html = await shareHtml(app);

  const escaped = '&lt;/head&gt;&lt;script&gt;x&lt;/script&gt; $&amp; {{count}} $t(title)\nline 2';
  expect(html).not.toContain('<script');
  expect(html.split(escaped).length - 1).toBe(5);
});

test('a reading of 0 is printed as 0, and a blank one as not measured', async () => {
  const detailed = buildDetailedInspection();
  const readings = { 'shelling-depth': '0', 'shelling-length': '' };
  const inspection = applyEdits(detailed, setFindingFields(detailed.findings[1].id, { readings }));
  const app = await openInspectionScreen('Report', inspection);

  const text = (await shareHtml(app)).replace(/(\s|<[^>]*>)+/g, ' ');

  expect(text).toContain('Shelling depth 0 mm');
  expect(text).toContain('Shelling length Not measured');
});

test('a mocked fix is printed with its flag', async () => {
  const startFix = { ...SAMPLE_FIX, isMocked: true };
  const app = await openInspectionScreen('Report', { ...buildConfirmedInspection(), startFix });

  expect(await shareHtml(app)).toMatch(/At inspection start.*Simulated location.*At conclusion/s);
});

test('a double tap opens one share sheet', async () => {
  const app = await openInspectionScreen('Report', buildConfirmedInspection());
  const button = screen.getByRole('button', { name: 'Save PDF' });

  await act(() => {
    button.props.onClick({ nativeEvent: {} });
    button.props.onClick({ nativeEvent: {} });
  });

  await waitFor(() => expect(app.services.queryClient.isMutating()).toBe(0));
  expect(app.device.pdf.sharedPdfs).toHaveLength(1);
});

test('a failed export says so, and the next one works', async () => {
  const app = await openInspectionScreen('Report', buildConfirmedInspection());
  app.device.pdf.setNextOutcome('failure');

  await pressButton('Save PDF');

  expect(await screen.findByText('Couldn’t save the PDF')).toBeVisible();
  await pressButton('OK');
  expect(await shareHtml(app)).toContain('Thin flange');
});
