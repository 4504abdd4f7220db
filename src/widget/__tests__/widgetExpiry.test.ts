import {getNextExpiry} from '../widgetExpiry';
import {createSnapshot, createStatus} from './fixtures';

test.each([
  ['2027-03-08T17:42Z', new Date('2027-03-08T22:42Z')],
  ['2027-03-08T22:42Z', new Date('2027-03-08T23:00Z')],
  ['2027-03-08T23:00Z', null],
])('at %s, a visit open since 16:42Z next expires at %j', (now, expected) => {
  const {friends} = createSnapshot([createStatus('Maya', 'atGym', 60)]);

  expect(getNextExpiry(friends, new Date(now))).toEqual(expected);
});
