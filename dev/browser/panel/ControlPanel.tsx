import { type ReactElement, useEffect, useReducer } from 'react';

import type { LiveUpdate } from '@/shared/api/types';

import type { BrowserDevice } from '../BrowserDevice';
import { createDeviceControls } from './deviceControls';

interface ControlPanelProps {
  getDevice: () => BrowserDevice | undefined;
  onRestart: () => void;
  onReset: () => void;
}

const CATALOG_UPDATE: LiveUpdate = { kind: 'catalog', id: null };

/** The app also changes the device, such as through a permission prompt, so the panel polls it. */
const POLL_INTERVAL_MS = 300;

export function ControlPanel({ getDevice, onRestart, onReset }: ControlPanelProps): ReactElement {
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(renderAgain, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  const device = getDevice();
  const sections = device ? Object.entries(createDeviceControls(device)) : [];

  return (
    <aside aria-label="Device controls">
      <h1>Wheeltap preview</h1>
      <p>The app runs on a simulated phone.</p>
      {sections.map(([title, controls]) => (
        <section key={title}>
          <h2>{title}</h2>
          {controls.map((control) => (
            <label key={control.label}>
              {control.label}
              <select
                value={control.getSelection() ?? ''}
                onChange={(event) => {
                  control.selectOption(event.target.value);
                  renderAgain();
                }}
              >
                <option value="" hidden>
                  Custom
                </option>
                {control.optionLabels.map((optionLabel) => (
                  <option key={optionLabel}>{optionLabel}</option>
                ))}
              </select>
            </label>
          ))}
        </section>
      ))}
      <section>
        <h2>Actions</h2>
        <button onClick={() => getDevice()?.push.emitMessage(CATALOG_UPDATE)}>
          Push “catalog changed”
        </button>
        <button onClick={onRestart}>Force-quit and reopen</button>
        <button className="destructive" onClick={onReset}>
          Erase the phone
        </button>
      </section>
    </aside>
  );
}
