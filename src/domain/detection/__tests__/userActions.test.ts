import {createGym, listVisits, runSteps} from './scenario';

describe('check-in', () => {
  test('has no gymId when no gym is set', () => {
    const visits = listVisits(['checkIn 18:00', 'checkOut 18:40'], {gyms: []});

    expect(visits).toMatchObject([
      {gymId: null, source: 'manual', minutes: 40},
    ]);
  });

  test('changes nothing during a visit', () => {
    const visits = listVisits(['enter 18:00', 'checkIn 18:30']);

    expect(visits).toMatchObject([{start: '18:00', source: 'auto'}]);
  });

  test('confirms the arrival during the dwell', () => {
    const visits = listVisits(['enter 18:00', 'checkIn 18:01']);

    expect(visits).toMatchObject([
      {start: '18:00', state: 'open', gymId: 'harbor'},
    ]);
  });

  test('overrules a position that restarted the dwell', () => {
    const visits = listVisits([
      'enter 18:00',
      'check 18:03 carPark',
      'checkIn 18:04',
      'check 18:08 carPark',
      'exit 19:00',
    ]);

    expect(visits).toMatchObject([{start: '18:03', end: '19:00'}]);
  });

  test('is joined by a completed dwell, and closed by its exit', () => {
    const visits = listVisits(['checkIn 17:50', 'enter 18:00', 'exit 19:00']);

    expect(visits).toMatchObject([
      {start: '17:50', end: '19:00', source: 'manual', gymId: 'harbor'},
    ]);
  });

  test('is not closed by passing a gym', () => {
    const visits = listVisits(['checkIn 17:50', 'enter 18:00', 'exit 18:01']);

    expect(visits).toMatchObject([{state: 'open', gymId: null}]);
  });

  test('is capped at 6 hours', () => {
    const visits = listVisits(['checkIn 10:00', 'checkOut 18:00']);

    expect(visits).toMatchObject([{minutes: 360, isEstimate: true}]);
  });
});

describe('check-out and deletion', () => {
  test('a check-out with no visit changes nothing', () => {
    const visits = listVisits(['checkOut 18:00']);

    expect(visits).toEqual([]);
  });

  test('a check-out at the instant of the check-in leaves no visit', () => {
    const visits = listVisits(['checkIn 18:00', 'checkOut 18:00']);

    expect(visits).toEqual([]);
  });

  test('staying inside after a check-out opens no visit', () => {
    const visits = listVisits([
      'enter 18:00',
      'checkOut 18:30',
      'enter 18:35',
      'check 18:45 inside',
      'exit 19:00',
    ]);

    expect(visits).toMatchObject([{end: '18:30'}]);
  });

  test('a check-out cancels the running dwell', () => {
    const visits = listVisits([
      'checkIn 17:30',
      'enter 18:00',
      'checkOut 18:01',
      'exit 19:00',
    ]);

    expect(visits).toMatchObject([{end: '18:01'}]);
  });

  test('a re-entry does not reopen after a check-out', () => {
    const visits = listVisits([
      'enter 18:00',
      'checkOut 18:30',
      'exit 18:31',
      'enter 18:35',
      'exit 19:00',
    ]);

    expect(visits).toMatchObject([{end: '18:30'}, {start: '18:35'}]);
  });

  test('staying inside after a deletion opens no visit', () => {
    const model = {
      ...runSteps(['enter 18:00', 'check 18:03 inside']),
      visits: [],
    };

    const visits = listVisits(['check 18:30 inside', 'exit 19:00'], {model});

    expect(visits).toEqual([]);
  });
});

describe('a changed geofence', () => {
  test('cancels the dwell', () => {
    const visits = listVisits([
      'enter 18:00',
      'geofenceChanged 18:01',
      'check 18:30 none',
    ]);

    expect(visits).toEqual([]);
  });

  test('does not split the open visit', () => {
    const visits = listVisits([
      'enter 18:00',
      'geofenceChanged 18:30',
      'enter 18:30',
      'exit 19:00',
    ]);

    expect(visits).toMatchObject([{minutes: 60}]);
  });

  test('opens no visit after a check-out', () => {
    const visits = listVisits([
      'enter 18:00',
      'checkOut 18:30',
      'geofenceChanged 18:35',
      'enter 18:35',
      'exit 19:00',
    ]);

    expect(visits).toMatchObject([{end: '18:30'}]);
  });

  test('leaves no presence to check at a gym that was switched off', () => {
    const model = runSteps(['enter 18:00', 'checkOut 18:30']);
    const gyms = [createGym('harbor', 0, {autoRecord: false})];

    const {presences} = runSteps(['geofenceChanged 18:35'], {model, gyms});

    expect(presences).toEqual([]);
  });
});

describe('visits from another phone', () => {
  test('an arrival joins the open visit at the same gym', () => {
    const model = {
      ...runSteps(['enter 18:00', 'check 18:03 inside']),
      presences: [],
    };

    const visits = listVisits(['enter 18:04', 'exit 19:00'], {model});

    expect(visits).toMatchObject([{start: '18:00', end: '19:00'}]);
  });

  test('an arrival starts at the end of a visit that it would overlap', () => {
    const model = runSteps(['checkIn 17:00', 'checkOut 18:02']);

    const visits = listVisits(['enter 18:00', 'exit 19:00'], {model});

    expect(visits).toMatchObject([{end: '18:02'}, {start: '18:02'}]);
  });
});
