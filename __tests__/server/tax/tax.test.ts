import { buildUpsert } from '../../../model/sync/change';
import { getTaxSettingsId } from '../../../model/tax/taxSettings';
import { buildTaxPayment } from '../../support/changes';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

test('an edit of one tax setting keeps the others', async () => {
  const theo = await signUpUser(server, 'Theo');
  const id = getTaxSettingsId(theo.userId);
  await theo.saveChanges(
    buildUpsert('taxSettings', id, { w2WagesCentsByYear: { 2026: 40_000_00 } }),
  );

  await theo.saveChanges(
    buildUpsert('taxSettings', id, { incomeTaxRate: 0.22 }),
  );

  expect(await theo.pullRecords('taxSettings')).toMatchObject([
    {
      seRate: 0.153,
      seBase: 0.9235,
      incomeTaxRate: 0.22,
      w2WagesCentsByYear: { 2026: 40_000_00 },
    },
  ]);
});

test('tax settings under another user’s id are rejected', async () => {
  const theo = await signUpUser(server, 'Theo');
  const dana = await signUpUser(server, 'Dana');

  const rejections = await theo.pushChanges(
    buildUpsert('taxSettings', getTaxSettingsId(dana.userId), { seRate: 0 }),
  );

  expect(rejections).toMatchObject([{ code: 'forbidden' }]);
});

test('a rate above 100% is rejected', async () => {
  const theo = await signUpUser(server, 'Theo');

  const rejections = await theo.pushChanges(
    buildUpsert('taxSettings', getTaxSettingsId(theo.userId), {
      incomeTaxRate: 12,
    }),
  );

  expect(rejections).toMatchObject([{ code: 'invalid' }]);
});

test('another user cannot edit a tax payment', async () => {
  const theo = await signUpUser(server, 'Theo');
  const dana = await signUpUser(server, 'Dana');
  const payment = buildTaxPayment(500_00, 2026, '2027-01-01');
  await theo.saveChanges(payment);

  await dana.pushChanges(
    buildUpsert('taxPayment', payment.recordId, { amountCents: 1 }),
  );

  expect(await theo.pullRecords('taxPayment')).toMatchObject([
    { amountCents: 500_00, date: '2027-01-01' },
  ]);
});
