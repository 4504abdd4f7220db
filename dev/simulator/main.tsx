import {createRoot} from 'react-dom/client';
import SimulatorPanel from './SimulatorPanel';

const REFRESH_INTERVAL_MS = 250;

const root = createRoot(document.querySelector('aside')!);

function getSimulator() {
  return document.querySelector('iframe')?.contentWindow?.simulator;
}

// The fakes have no change events, so the panel reads them on an interval.
setInterval(() => {
  const simulator = getSimulator();
  root.render(
    simulator ? (
      <SimulatorPanel simulator={simulator} />
    ) : (
      <p>Waiting for the app. If the dev server has just started, reload.</p>
    ),
  );
}, REFRESH_INTERVAL_MS);

// Another tab may have advanced the server's clock.
document.addEventListener('visibilitychange', async () => {
  const simulator = getSimulator();
  if (simulator && !document.hidden) {
    await simulator.phone.clock.setTime(await simulator.server.getTime());
  }
});
