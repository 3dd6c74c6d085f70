import { type ReactElement, useState } from 'react';

import { clearState } from '../storage/stateStorage';
import { ControlPanel } from './ControlPanel';

import './previewPage.css';

/** The page of a wide window: the app in a phone frame, and the device's controls beside it. */
export function PreviewPage(): ReactElement {
  const [frame, setFrame] = useState<HTMLIFrameElement | null>(null);

  function resetDevice(): void {
    if (!confirm('Erase the sign-in, inspections and photos on the simulated phone?')) return;
    // Ends the app first, so that it cannot save its state again.
    frame?.remove();
    clearState();
    location.reload();
  }

  return (
    <main className="preview-page">
      <iframe ref={setFrame} title="Wheeltap" src={location.href} />
      <ControlPanel
        getDevice={() => frame?.contentWindow?.wheeltapDev?.device}
        onRestart={() => frame?.contentWindow?.location.reload()}
        onReset={resetDevice}
      />
    </main>
  );
}
