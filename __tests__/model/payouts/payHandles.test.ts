import { payHandlesSchema } from '../../../model/account/payHandles';

function getErrorMessage(handles) {
  return payHandlesSchema.safeParse(handles).error?.issues[0].message;
}

test.each([
  'danabass',
  '$danabass',
  '@danabass',
  ' $ danabass\n',
  'cash.app/$danabass',
  'https://cash.app/$danabass/150.00',
  'https://cash.app/%24danabass?qr=1',
  'HTTPS://Cash.App/$danabass/',
  'https://cash.me/$danabass',
  'Pay me on Cash App: https://cash.app/$danabass',
])('the Cash App handle in %j is danabass', cash => {
  expect(payHandlesSchema.parse({ cash })).toEqual({ cash: 'danabass' });
});

test.each([
  'danaw',
  '@danaw',
  'PayPal.Me/danaw',
  'https://paypal.me/danaw/150.00USD',
  'paypal.com/paypalme/danaw/25',
  'https://www.paypal.com/paypalme/danaw?country.x=US&locale.x=en_US',
])('the PayPal handle in %j is danaw', paypal => {
  expect(payHandlesSchema.parse({ paypal })).toEqual({ paypal: 'danaw' });
});

test('an email address is refused with the reason', () => {
  expect(getErrorMessage({ paypal: 'dana@example.com' })).toBe(
    'A payment link can’t use an email address. Enter a PayPal.Me name, like danabass.',
  );
});

test.each(['6155550142', '(615) 555-0142', '+1 615.555.0142'])(
  'the phone number %j is refused with the reason',
  paypal => {
    expect(getErrorMessage({ paypal })).toBe(
      'A payment link can’t use a phone number. Enter a PayPal.Me name, like danabass.',
    );
  },
);

test.each([
  ['a PayPal link', 'paypal.me/danaw'],
  ['a referral link', 'https://cash.app/app/ABCDEFG'],
  ['a link to another site', 'https://notcash.app/$danabass'],
  ['a name with a space', 'dana bass'],
  ['an amount', '$150'],
  ['a name of 21 letters', 'a'.repeat(21)],
  ['a megabyte of text', 'a '.repeat(500_000)],
])('%s is not a Cash App handle', (_name, cash) => {
  expect(getErrorMessage({ cash })).toBe('Enter a $cashtag, like $danabass.');
});
