import {createGym, listVisits, runSteps} from './scenario';

describe('arrival', () => {
  test('opens a visit from the entry time after 3 minutes', () => {
    const visits = listVisits(['enter 18:00', 'check 18:03 inside']);

    expect(visits).toMatchObject([
      {start: '18:00', state: 'open', source: 'auto', gymId: 'harbor'},
    ]);
  });

  test('opens no visit before 3 minutes', () => {
    const visits = listVisits(['enter 18:00', 'check 18:02:59 inside']);

    expect(visits).toEqual([]);
  });

  test('opens no visit for a stay of 2:30', () => {
    const visits = listVisits([
      'enter 08:10:00',
      'exit 08:12:30',
      'check 08:13 none',
    ]);

    expect(visits).toEqual([]);
  });

  test('dates events that are delivered together an hour later', () => {
    const visits = listVisits(['enter 18:00', 'exit 18:45'], {now: '19:45'});

    expect(visits).toMatchObject([{start: '18:00', end: '18:45', minutes: 45}]);
  });

  test('dates the entry 3 minutes before a dwell event that had none', () => {
    const visits = listVisits(['dwell 18:03', 'check 18:03 inside']);

    expect(visits).toMatchObject([{start: '18:00', state: 'open'}]);
  });

  test('confirms at the dwell event although the entry was delivered late', () => {
    const visits = listVisits([
      'enter 18:02',
      'dwell 18:03',
      'check 18:03 inside',
    ]);

    expect(visits).toMatchObject([{start: '18:00', state: 'open'}]);
  });

  test('ignores a gym with "Record automatically" off', () => {
    const visits = listVisits(['enter 18:00', 'exit 19:00'], {
      gyms: [createGym('harbor', 0, {autoRecord: false})],
    });

    expect(visits).toEqual([]);
  });

  test('ignores an unknown gym', () => {
    const visits = listVisits(['enter 18:00 deleted', 'exit 19:00 deleted']);

    expect(visits).toEqual([]);
  });
});

describe('repeated and missing events', () => {
  test('ignores an exit with no entry', () => {
    const visits = listVisits(['exit 18:00']);

    expect(visits).toEqual([]);
  });

  test('ignores repeated entries and exits', () => {
    const visits = listVisits([
      'enter 18:00',
      'enter 18:02',
      'enter 18:30',
      'exit 19:05',
      'exit 19:09',
    ]);

    expect(visits).toMatchObject([{minutes: 65}]);
  });

  test('ignores an entry exactly 3 hours after the first', () => {
    const visits = listVisits(['enter 15:00', 'enter 18:00', 'exit 19:00']);

    expect(visits).toMatchObject([{minutes: 240}]);
  });

  test('starts a new arrival at an entry after more than 3 hours', () => {
    const visits = listVisits(['enter 15:00', 'enter 18:01', 'exit 19:00']);

    expect(visits).toMatchObject([
      {start: '15:00', end: '18:01', isEstimate: true},
      {start: '18:01', end: '19:00', isEstimate: false},
    ]);
  });

  test('closes the visit at the entry time of a confirmed arrival elsewhere', () => {
    const visits = listVisits([
      'enter 17:00',
      'enter 18:00 uptown',
      'check 18:03 none',
    ]);

    expect(visits).toMatchObject([
      {gymId: 'harbor', end: '18:00', isEstimate: true},
      {gymId: 'uptown', state: 'open'},
    ]);
  });

  test('ignores an entry that is older than a processed exit', () => {
    const visits = listVisits(
      ['exit 18:02', 'enter 18:00', 'check 18:30 none'],
      {now: '18:30'},
    );

    expect(visits).toEqual([]);
  });
});

describe('re-entry', () => {
  test('merges exits of a few seconds into one visit', () => {
    const visits = listVisits([
      'enter 18:00',
      'exit 18:20:00',
      'enter 18:20:25',
      'exit 18:47:00',
      'enter 18:47:15',
      'exit 19:12',
    ]);

    expect(visits).toMatchObject([{minutes: 72}]);
  });

  test('reopens a discarded visit', () => {
    const visits = listVisits([
      'enter 07:00',
      'exit 07:06',
      'enter 07:08',
      'exit 07:55',
    ]);

    expect(visits).toMatchObject([{minutes: 55, state: 'closed'}]);
  });

  test('reopens at exactly 10 minutes, with no second dwell', () => {
    const visits = listVisits(['enter 18:00', 'exit 18:20', 'enter 18:30']);

    expect(visits).toMatchObject([{start: '18:00', state: 'open'}]);
  });

  test('starts a second visit after 10 minutes and 1 second', () => {
    const visits = listVisits([
      'enter 18:00',
      'exit 18:20',
      'enter 18:30:01',
      'exit 19:00',
    ]);

    expect(visits).toMatchObject([{minutes: 20}, {minutes: 30}]);
  });

  test('does not reopen at another gym', () => {
    const visits = listVisits([
      'enter 18:00',
      'exit 18:20',
      'enter 18:25 uptown',
      'exit 19:00 uptown',
    ]);

    expect(visits).toMatchObject([{minutes: 20}, {minutes: 35}]);
  });

  test('does not reopen past the 6-hour cap', () => {
    const visits = listVisits([
      'enter 12:00',
      'exit 17:58',
      'enter 18:02',
      'exit 18:30',
    ]);

    expect(visits).toMatchObject([{minutes: 358}, {minutes: 28}]);
  });

  test('does not reopen a deleted visit', () => {
    const model = {...runSteps(['enter 18:00', 'exit 18:20']), visits: []};

    const visits = listVisits(['enter 18:25', 'exit 19:00'], {model});

    expect(visits).toMatchObject([{start: '18:25', end: '19:00'}]);
  });
});

describe('validity', () => {
  test('discards a stay of 9:29', () => {
    const visits = listVisits(['enter 18:00', 'exit 18:09:29']);

    expect(visits).toMatchObject([{state: 'discarded', minutes: 9}]);
  });

  test('counts a stay of 9:30 as 10 minutes', () => {
    const visits = listVisits(['enter 18:00', 'exit 18:09:30']);

    expect(visits).toMatchObject([{state: 'closed', minutes: 10}]);
  });

  test('closes a visit with no exit at 6 hours, as an estimate', () => {
    const visits = listVisits([
      'enter 19:30',
      'check 2027-03-09T08:00+01:00 home',
    ]);

    expect(visits).toMatchObject([
      {end: '01:30', minutes: 360, localDate: '2027-03-08', isEstimate: true},
    ]);
  });

  test('keeps the cap when the exit comes later', () => {
    const visits = listVisits(['enter 10:00', 'exit 17:00']);

    expect(visits).toMatchObject([{end: '16:00', isEstimate: true}]);
  });

  test('opens no visit for staying inside after the cap', () => {
    const visits = listVisits([
      'enter 10:00',
      'check 16:00 inside',
      'check 16:30 inside',
    ]);

    expect(visits).toMatchObject([{end: '16:00'}]);
  });

  test('replaces the cap with an earlier exit that is delivered late', () => {
    const visits = listVisits(
      ['enter 10:00', 'check 16:30 none', 'exit 11:15'],
      {now: '16:30'},
    );

    expect(visits).toMatchObject([{minutes: 75, isEstimate: false}]);
  });

  test('does not change updatedAt at the cap', () => {
    const visits = listVisits([
      'enter 10:00',
      'check 10:03 inside',
      'check 16:00 none',
    ]);

    expect(visits).toMatchObject([
      {minutes: 360, updatedAt: '2027-03-08T09:03:00.000Z'},
    ]);
  });
});

describe('days and clocks', () => {
  test('takes localDate from the device’s zone, not from UTC', () => {
    const visits = listVisits(
      ['enter 2027-02-01T00:20+05:30', 'exit 2027-02-01T01:10+05:30'],
      {timeZone: 'Asia/Kolkata'},
    );

    expect(visits).toMatchObject([{localDate: '2027-02-01', minutes: 50}]);
  });

  test('gives all minutes of a visit across midnight to its start date', () => {
    const visits = listVisits([
      'checkIn 2027-03-31T23:20+02:00',
      'checkOut 2027-04-01T00:35+02:00',
    ]);

    expect(visits).toMatchObject([{localDate: '2027-03-31', minutes: 75}]);
  });

  test('takes localDate from the entry when the dwell ends after midnight', () => {
    const visits = listVisits([
      'enter 23:59',
      'check 2027-03-09T00:02+01:00 inside',
    ]);

    expect(visits).toMatchObject([{localDate: '2027-03-08'}]);
  });

  test('counts elapsed minutes across a daylight-saving transition', () => {
    const visits = listVisits([
      'enter 2027-03-28T01:30+01:00',
      'exit 2027-03-28T03:30+02:00',
    ]);

    expect(visits).toMatchObject([{minutes: 60}]);
  });

  test('keeps localDate and timeZone when the zone changes during a visit', () => {
    const model = runSteps(['enter 18:00', 'check 18:03 inside']);

    const visits = listVisits(['exit 19:00'], {model, timeZone: 'Asia/Tokyo'});

    expect(visits).toMatchObject([
      {localDate: '2027-03-08', timeZone: 'Europe/Berlin'},
    ]);
  });

  test('accepts events after the clock was set back', () => {
    const visits = listVisits(['exit 22:00', 'enter 18:00', 'exit 19:00']);

    expect(visits).toMatchObject([{minutes: 60}]);
  });

  test('asks for the end when the clock was set back past the start', () => {
    const visits = listVisits([
      'enter 18:00',
      'check 18:03 inside',
      'exit 17:45',
    ]);

    expect(visits).toMatchObject([
      {start: '18:00', end: '18:10', isEstimate: true},
    ]);
  });
});
