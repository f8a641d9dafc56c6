import axios from 'axios';
import { useEffect, useState, type ReactNode } from 'react';

import { PanelSection, PanelSwitch } from './PanelControls';
import type { Faults } from '../server/faults';

const SHORT_DELAY_MS = 3000;
/** Longer than the sync client's timeout of 10 s. */
const TIMEOUT_DELAY_MS = 12_000;

/** Applies `changes`, if any. Resolves to all faults, or to null when the server is unreachable. */
function requestFaults(syncUrl: string, changes?: Partial<Faults>): Promise<Faults | null> {
  return axios<Faults>(`${syncUrl}/dev/faults`, { method: changes ? 'PUT' : 'GET', data: changes })
    .then((response) => response.data)
    .catch(() => null);
}

export function SyncSection({ syncUrl }: { syncUrl: string }): ReactNode {
  const [faults, setFaults] = useState<Faults | null>(null);

  useEffect(() => {
    void requestFaults(syncUrl).then(setFaults);
  }, [syncUrl]);

  if (faults === null) return <PanelSection title={`Sync server (no answer from ${syncUrl})`} />;

  const updateFaults = (changes: Partial<Faults>): void =>
    void requestFaults(syncUrl, changes).then(setFaults);

  return (
    <PanelSection title={`Sync server (${syncUrl})`}>
      <PanelSwitch
        label="Responses are delayed"
        value={faults.delayMs === SHORT_DELAY_MS}
        onChange={(isOn) => updateFaults({ delayMs: isOn ? SHORT_DELAY_MS : 0 })}
      />
      <PanelSwitch
        label="Requests time out"
        value={faults.delayMs === TIMEOUT_DELAY_MS}
        onChange={(isOn) => updateFaults({ delayMs: isOn ? TIMEOUT_DELAY_MS : 0 })}
      />
      <PanelSwitch
        label="Requests fail"
        value={faults.failRequests}
        onChange={(failRequests) => updateFaults({ failRequests })}
      />
      <PanelSwitch
        label="Tokens are rejected (401)"
        value={faults.rejectTokens}
        onChange={(rejectTokens) => updateFaults({ rejectTokens })}
      />
    </PanelSection>
  );
}
