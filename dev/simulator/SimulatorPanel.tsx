import type {PermissionName} from '../../src/domain/types';
import {DEMO_EMAIL, DEV_SIGN_IN_CODE} from '../devServerClient';
import {GRANTED_PERMISSIONS} from '../fakes/fakePermissions';
import type {Simulator} from '../preview/simulator';
import PhoneOutput from './PhoneOutput';

const DEMO_USERS = {Sam: DEMO_EMAIL, Priya: 'priya@example.com'};
const DEMO_FRIEND_HANDLES = {Priya: 'priya_n', Tom: 'tom_o'};
const CLOCK_STEPS_MINUTES = {
  '+1 min': 1,
  '+3 min': 3,
  '+30 min': 30,
  '+6 h': 360,
  '+1 day': 1440,
};
const PERMISSION_LABELS: [PermissionName, string][] = [
  ['locationWhileUsing', 'Location while using'],
  ['locationAlways', 'Location always'],
  ['notifications', 'Notifications'],
];

const SimulatorPanel = ({simulator}: {simulator: Simulator}) => {
  const {phone, server} = simulator;

  async function signIn(email: string) {
    await phone.permissions.setState(GRANTED_PERMISSIONS);
    await simulator.signIn(email);
  }

  return (
    <>
      <h1>Simulator</h1>
      <p>
        Any e-mail address signs in with the code {DEV_SIGN_IN_CODE}. Each
        browser tab is a separate phone.
      </p>
      {Object.entries(DEMO_USERS).map(([name, email]) => (
        <button key={name} onClick={() => signIn(email)}>
          Sign in as {name}
        </button>
      ))}

      <h2>Location</h2>
      <button onClick={phone.location.enterGym}>Enter the gym</button>
      <button onClick={phone.location.leaveGym}>Leave the gym</button>

      <h2>Clock: {phone.clock.now().toLocaleString()}</h2>
      {Object.entries(CLOCK_STEPS_MINUTES).map(([label, minutes]) => (
        <button key={label} onClick={() => simulator.advanceClock(minutes)}>
          {label}
        </button>
      ))}

      <h2>Sam’s friends</h2>
      {Object.entries(DEMO_FRIEND_HANDLES).map(([name, handle]) => (
        <div key={handle}>
          <button onClick={() => server.simulateArrival(handle)}>
            {name} arrives
          </button>
          <button onClick={() => server.simulateDeparture(handle)}>
            {name} leaves
          </button>
        </div>
      ))}

      <h2>Phone</h2>
      <label>
        <input
          type="checkbox"
          checked={phone.network.isOnline()}
          onChange={event => phone.network.setOnline(event.target.checked)}
        />
        Online
      </label>
      {PERMISSION_LABELS.map(([name, label]) => (
        <label key={name}>
          <input
            type="checkbox"
            checked={phone.permissions.getState()[name] === 'granted'}
            onChange={event =>
              phone.permissions.setState({
                [name]: event.target.checked ? 'granted' : 'blocked',
              })
            }
          />
          {label}
        </label>
      ))}

      <PhoneOutput phone={phone} />
    </>
  );
};

export default SimulatorPanel;
