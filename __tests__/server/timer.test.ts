import { startTimer } from '../../server/timer/timerJobs';
import { createPayoutShow, MORNING_AFTER_SHOW } from '../support/payouts';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

test('the timers of two instances book a due show’s fee once', async () => {
  const { priya } = await createPayoutShow(server);
  const instances = [server, await server.startInstance()];
  server.clock.setTime(MORNING_AFTER_SHOW);

  const timerStoppers = instances.map(({ context }) => startTimer(context));
  await Promise.all(timerStoppers.map(stopTimer => stopTimer()));

  expect(await priya.pullRecords('moneyEntry')).toMatchObject([
    { amountCents: 100_000 },
  ]);
});
