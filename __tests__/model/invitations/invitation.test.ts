import { parseInvitationCode } from '../../../model/invitations/invitation';

const CODE = 'aB3_-'.repeat(8) + 'xyz';

test.each([
  ` ${CODE}\n`,
  `gigtill://invitations/${CODE}`,
  `https://gigtill.example.com/invitations/${CODE}?source=sms`,
  `Play Friday? https://gigtill.example.com/invitations/${CODE}. Thanks!`,
])('the code is found in %j', text => {
  expect(parseInvitationCode(text)).toBe(CODE);
});

test('a truncated link has no code', () => {
  expect(
    parseInvitationCode(`gigtill://invitations/${CODE.slice(1)}`),
  ).toBeUndefined();
});
