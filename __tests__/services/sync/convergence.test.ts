import fc from 'fast-check';
import { DAY_MS } from '../../../model/common/isoDate';
import { buildDelete, buildUpsert } from '../../../model/sync/change';
import { buildNewEntry } from '../../support/changes';
import { openDevice, syncWithDroppedResponses } from '../../support/testDevice';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

const CLOCK_SKEWS_MS = [0, DAY_MS, -DAY_MS];

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(CLOCK_SKEWS_MS.length - 1),
  action: fc.constantFrom(
    'create',
    'create',
    'editAmount',
    'editNote',
    'delete',
    'sync',
    'syncAll',
    'dropPush',
    'dropPull',
    'restart',
  ),
  number: fc.integer({ min: 1, max: 99_999 }),
});

function sortById(records) {
  return [...records].sort((left, right) => left.id.localeCompare(right.id));
}

/** Runs `steps` on one user's devices, and returns the ids that were created and never deleted. */
async function runSteps(user, devices, steps) {
  const expectedIds = new Set();
  for (const { deviceIndex, action, number } of steps) {
    const device = devices[deviceIndex];
    const entries = device.listRecords('moneyEntry');
    const entryId = entries[number % entries.length]?.id;
    if (action === 'create') {
      const creation = buildNewEntry({ amountCents: number });
      await device.saveChanges(creation);
      expectedIds.add(creation.recordId);
    } else if (action === 'editAmount' && entryId) {
      await device.saveChanges(
        buildUpsert('moneyEntry', entryId, { amountCents: number }),
      );
    } else if (action === 'editNote' && entryId) {
      await device.saveChanges(
        buildUpsert('moneyEntry', entryId, { note: `note ${number}` }),
      );
    } else if (action === 'delete' && entryId) {
      await device.saveChanges(buildDelete('moneyEntry', entryId));
      expectedIds.delete(entryId);
    } else if (action === 'sync') {
      await device.runSync();
    } else if (action === 'syncAll') {
      await Promise.all(devices.map(item => item.runSync()));
    } else if (action === 'dropPush' || action === 'dropPull') {
      await syncWithDroppedResponses(
        device,
        action === 'dropPush' ? 'post' : 'get',
      );
    } else if (action === 'restart') {
      devices[deviceIndex] = await openDevice(server, user, {
        storage: device.storage,
        clockSkewMs: CLOCK_SKEWS_MS[deviceIndex],
      });
    }
  }
  return [...expectedIds];
}

test('devices with random edits, replays, dropped responses and skewed clocks converge', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 30, maxLength: 60 }),
    async steps => {
      const theo = await signUpUser(server, 'Theo');
      const devices = await Promise.all(
        CLOCK_SKEWS_MS.map(clockSkewMs =>
          openDevice(server, theo, { clockSkewMs }),
        ),
      );

      const expectedIds = await runSteps(theo, devices, steps);
      for (const device of [...devices, ...devices]) {
        await device.runSync();
      }

      const serverEntries = sortById(await theo.pullRecords('moneyEntry'));
      expect(serverEntries.map(entry => entry.id).sort()).toEqual(
        expectedIds.sort(),
      );
      for (const device of devices) {
        expect(sortById(device.listRecords('moneyEntry'))).toEqual(
          serverEntries,
        );
        expect(device.getState().unsentCount).toBe(0);
      }
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 25 });
});
