import {createRoot} from 'react-dom/client';
import SimulatorPanel from './SimulatorPanel';

const REFRESH_INTERVAL_MS = 250;

const root = createRoot(document.querySelector('aside')!);

// The fakes have no change events, so the panel reads them on an interval.
setInterval(() => {
  const simulator = document.querySelector('iframe')?.contentWindow?.simulator;
  root.render(
    simulator ? (
      <SimulatorPanel simulator={simulator} />
    ) : (
      <p>Waiting for the app and the dev server…</p>
    ),
  );
}, REFRESH_INTERVAL_MS);
