import {createReportUrl, parseHandleQuery} from '../friends';

const API_URL = 'https://api.example.com';

describe('parseHandleQuery', () => {
  test.each([
    'jonas_k',
    ' @Jonas_K ',
    'https://api.example.com/invite/jonas_k ',
  ])('reads the handle from "%s"', query => {
    expect(parseHandleQuery(query, API_URL)).toBe('jonas_k');
  });

  test.each(['', '@', 'jo', 'Jonas Klein', 'jönas', '../me', 'j'.repeat(21)])(
    'refuses "%s"',
    query => {
      expect(parseHandleQuery(query, API_URL)).toBeNull();
    },
  );
});

test('keeps a name with URL syntax inside the report’s body', () => {
  const person = {
    userId: 'user-1',
    handle: 'maya',
    displayName: 'M&bcc=x@example.org#',
  };

  const url = new URL(createReportUrl('support@example.com', person));

  expect(Object.fromEntries(url.searchParams)).toEqual({
    subject: 'Report @maya',
    body: 'I’d like to report M&bcc=x@example.org# (@maya).\r\nAccount: user-1\r\n\r\nWhat happened:\r\n',
  });
});
