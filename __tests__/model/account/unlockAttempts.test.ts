import { getRetryDelayMinutes } from '../../../model/account/unlockAttempts';
import { DAY_MS, MINUTE_MS } from '../../../model/common/isoDate';

const lastFailedAt = Date.parse('2027-01-08T12:00:00Z');

test.each([
  [4, 0],
  [5, 1],
  [6, 2],
  [10, 32],
  [5_000, 60],
])(
  '%i wrong passwords delay the next by %i minutes',
  (count, expectedMinutes) => {
    expect(getRetryDelayMinutes({ count, lastFailedAt }, lastFailedAt)).toBe(
      expectedMinutes,
    );
  },
);

test('the delay ends once its time has passed', () => {
  expect(
    getRetryDelayMinutes(
      { count: 6, lastFailedAt },
      lastFailedAt + 2 * MINUTE_MS,
    ),
  ).toBe(0);
});

test('a clock that is corrected back by a day does not add a day', () => {
  expect(
    getRetryDelayMinutes({ count: 6, lastFailedAt }, lastFailedAt - DAY_MS),
  ).toBe(0);
});
