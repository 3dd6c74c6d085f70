/// <reference types="jest" />
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import type { Finding } from '@/domain/finding';

import { renderMainScreens } from './renderMainScreens';
import { buildInspection } from './sampleData';
import { restartSignedInApp, startSignedInApp } from './testServices';
import type { SignedInApp } from './testServices';

// `ResumableZoom` passes dependency arrays to derived values that are safe to recompute. Reanimated
// ignores the arrays on Android and iOS, and warns about them in development builds.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

export interface EditorApp extends SignedInApp {
  inspectionId: string;
}

/** Stores the inspection and opens the editor of its last finding. */
export async function openEditor(
  inspection = buildInspection(),
  startedApp?: SignedInApp,
): Promise<EditorApp> {
  const app = startedApp ?? (await startSignedInApp());
  const params = { inspectionId: inspection.id, findingId: inspection.findings.at(-1)!.id };
  await renderMainScreens(app, {
    inspections: [inspection],
    routes: [{ name: 'Finding', params }],
  });
  await screen.findByText('Photos');
  return { ...app, inspectionId: inspection.id };
}

/** Kills the app without unmount effects reaching the phone, and resumes the editor. */
export async function restartAtEditor(
  app: EditorApp,
  whileClosed?: (restarted: SignedInApp) => void,
): Promise<EditorApp> {
  const restarted = await act(() => restartSignedInApp(app));
  await screen.unmount();
  whileClosed?.(restarted);
  await renderMainScreens(restarted);
  await screen.findByText('Photos');
  return { ...restarted, inspectionId: app.inspectionId };
}

/** The stored last finding of the inspection. */
export async function readFinding({ services, inspectionId }: EditorApp): Promise<Finding> {
  const inspection = await act(() =>
    services.repositories.inspections.findInspection(inspectionId),
  );
  return inspection!.findings.at(-1)!;
}

export async function answerDialog(title: string, buttonName: string): Promise<void> {
  await screen.findByText(title);
  const dialog = screen.getByLabelText(title);
  await fireEvent.press(within(dialog).getByRole('button', { name: buttonName }));
}

export async function chooseVerdict(name: 'Confirm' | 'Reject'): Promise<void> {
  await fireEvent.press(screen.getByRole('radio', { name }));
}

export async function typeText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Call it at the top of a test file. Timers then fire only while a test waits or advances them. */
export function installFakeTimers(): void {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());
}
