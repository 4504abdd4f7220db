import {needsPosition} from '../presenceCheck';
import {createGym, listVisits, parseTime, runSteps} from './scenario';

const FIVE_RESTARTS = [
  'enter 18:00',
  'check 18:03 carPark',
  'check 18:06 carPark',
  'check 18:09 carPark',
  'check 18:12 carPark',
  'check 18:15 carPark',
];

describe('the position at the end of the dwell', () => {
  test('restarts the dwell when it is certainly outside', () => {
    const visits = listVisits([
      'enter 18:00',
      'check 18:03 carPark',
      'check 18:06 inside',
    ]);

    expect(visits).toMatchObject([{start: '18:03', state: 'open'}]);
  });

  test('counts as inside when its accuracy reaches the gym', () => {
    const visits = listVisits(['enter 18:00', 'check 18:03 uncertain']);

    expect(visits).toMatchObject([{start: '18:00', state: 'open'}]);
  });

  test('counts as inside when it is missing', () => {
    const visits = listVisits(['enter 18:00', 'check 18:03 none']);

    expect(visits).toMatchObject([{start: '18:00', state: 'open'}]);
  });

  test('opens no visit when it is outside again after a suspension', () => {
    const visits = listVisits([
      'enter 18:00',
      'check 18:03 carPark',
      'check 18:18 carPark',
      'exit 19:00',
    ]);

    expect(visits).toEqual([]);
  });

  test('estimates the end when the first one is taken an hour late', () => {
    const visits = listVisits(['enter 18:00', 'check 19:00 home']);

    expect(visits).toMatchObject([
      {start: '18:00', end: '19:00', isEstimate: true},
    ]);
  });
});

describe('after five restarts', () => {
  test('a missing position opens no visit', () => {
    const visits = listVisits([
      ...FIVE_RESTARTS,
      'check 18:30 none',
      'exit 19:00',
    ]);

    expect(visits).toEqual([]);
  });

  test('an uncertain position opens no visit', () => {
    const visits = listVisits([...FIVE_RESTARTS, 'check 18:30 uncertain']);

    expect(visits).toEqual([]);
  });

  test('a position inside opens a visit from that time', () => {
    const visits = listVisits([...FIVE_RESTARTS, 'check 18:30 inside']);

    expect(visits).toMatchObject([{start: '18:30', state: 'open'}]);
  });

  test('an entry counts again once a position was far from the gym', () => {
    const visits = listVisits([
      ...FIVE_RESTARTS,
      'check 18:30 home',
      'enter 19:00',
      'exit 20:00',
    ]);

    expect(visits).toMatchObject([{start: '19:00', end: '20:00'}]);
  });

  test('only a refresh takes a position', () => {
    const {presences} = runSteps(FIVE_RESTARTS);

    expect(needsPosition(presences, parseTime('18:30'), false)).toBe(false);
    expect(needsPosition(presences, parseTime('18:30'), true)).toBe(true);
  });

  test('refreshes stop taking positions once one was far from the gym', () => {
    const {presences} = runSteps([...FIVE_RESTARTS, 'check 18:30 home']);

    expect(needsPosition(presences, parseTime('18:45'), true)).toBe(false);
  });
});

describe('a position during a visit', () => {
  test('closes an automatic visit as an estimate when certainly outside', () => {
    const visits = listVisits([
      'enter 18:00',
      'check 18:03 inside',
      'check 19:10 home',
    ]);

    expect(visits).toMatchObject([{end: '19:10', isEstimate: true}]);
  });

  test('leaves the visit open when uncertain or missing', () => {
    const visits = listVisits([
      'enter 18:00',
      'check 18:30 uncertain',
      'check 18:45 none',
    ]);

    expect(visits).toMatchObject([{state: 'open'}]);
  });

  test('leaves a reopened visit open while the user walks back in', () => {
    const visits = listVisits([
      'enter 18:00',
      'exit 18:20',
      'enter 18:25',
      'check 18:25:05 carPark',
      'exit 19:00',
    ]);

    expect(visits).toMatchObject([{minutes: 60, isEstimate: false}]);
  });

  test('leaves a manual check-in for the exit to close', () => {
    const visits = listVisits([
      'checkIn 18:00',
      'enter 18:01',
      'check 18:59 carPark',
      'exit 19:00',
    ]);

    expect(visits).toMatchObject([{end: '19:00', isEstimate: false}]);
  });

  test('resumes recording after a return that reported no entry', () => {
    const visits = listVisits([
      'enter 18:00',
      'check 18:03 inside',
      'check 18:08 carPark',
      'check 18:20 inside',
      'exit 19:30',
    ]);

    expect(visits).toMatchObject([
      {state: 'discarded'},
      {start: '18:20', end: '19:30'},
    ]);
  });

  test('never lets a later entry extend the estimate', () => {
    const visits = listVisits([
      'enter 17:00',
      'check 18:55 carPark',
      'enter 19:00',
      'exit 20:00',
    ]);

    expect(visits).toMatchObject([
      {end: '18:55', isEstimate: true},
      {start: '19:00', end: '20:00'},
    ]);
  });

  test('is compared with the visit’s own gym when two regions overlap', () => {
    const visits = listVisits(
      [
        'enter 18:00',
        'enter 18:00 annex',
        'check 18:03 none',
        'check 18:30 inside',
      ],
      {gyms: [createGym('harbor', 0), createGym('annex', 180)]},
    );

    expect(visits).toMatchObject([{gymId: 'harbor', state: 'open'}]);
  });
});
