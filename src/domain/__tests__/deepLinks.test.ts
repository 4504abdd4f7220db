import {createInviteUrl, parseDeepLink} from '../deepLinks';

const API_URL = 'https://api.example.com';

test('builds an invite link on the server’s origin', () => {
  expect(createInviteUrl(API_URL, 'sam_r')).toBe(
    'https://api.example.com/invite/sam_r',
  );
});

test('opens Today for the widget’s link', () => {
  expect(parseDeepLink('gymcheckfriend://today', API_URL)).toEqual({
    screen: 'Today',
  });
});

test.each([
  'gymcheckfriend://invite/sam_r',
  'https://api.example.com/invite/sam_r',
  'https://api.example.com/invite/sam_r/',
  'https://api.example.com/invite/sam_r?source=chat#top',
  'Https://API.example.com/invite/Sam_R',
  'https://api.example.com/invite/@sam_r',
  'https://api.example.com/invite/%40sam_r',
])('opens Friends on the handle for %s', url => {
  expect(parseDeepLink(url, API_URL)).toEqual({
    screen: 'Friends',
    params: {handle: 'sam_r'},
  });
});

test.each([
  '',
  'gymcheckfriend://invite',
  'gymcheckfriend://invite/ab',
  'gymcheckfriend://invite/%E0%A4%A',
  'gymcheckfriend://settings',
  'https://api.example.com/privacy',
  'https://api.example.com.example.org/invite/sam_r',
])('ignores "%s"', url => {
  expect(parseDeepLink(url, API_URL)).toBeNull();
});
