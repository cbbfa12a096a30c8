import type { ReactElement } from 'react';

import { PREVIEW_CONTROL_OPTIONS, setPreviewControl, usePreviewControl } from './previewControls';
import type { PreviewControlName } from './previewControls';

const CONTROL_NAMES = Object.keys(PREVIEW_CONTROL_OPTIONS) as PreviewControlName[];

function PreviewControl({ name }: { name: PreviewControlName }): ReactElement {
  const value = usePreviewControl(name);
  return (
    <label>
      {name}
      <select value={value} onChange={(event) => setPreviewControl(name, event.target.value)}>
        {PREVIEW_CONTROL_OPTIONS[name].map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

/** Simulates the hardware and network states that a browser cannot produce on demand. */
export function PreviewPanel(): ReactElement {
  return (
    <details className="preview-panel">
      <summary>dev</summary>
      {CONTROL_NAMES.map((name) => (
        <PreviewControl key={name} name={name} />
      ))}
    </details>
  );
}
