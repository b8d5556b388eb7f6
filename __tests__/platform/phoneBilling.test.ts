import { TurboModuleRegistry } from 'react-native';

const nativeBilling = {
  getPrices: jest.fn(),
  listPurchases: jest.fn(),
  purchaseProduct: jest.fn(),
  syncPurchases: jest.fn(),
};
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockReturnValueOnce(nativeBilling);
// The spec looks its module up on import, which must follow the spy.
const { phoneBilling } = require('../../platform/phoneBilling');

test('the store’s prices are returned by plan', async () => {
  nativeBilling.getPrices.mockResolvedValue({
    'com.gigtill.app.annual': '59,99 €',
    'com.gigtill.app.monthly': '6,99 €',
  });

  expect(await phoneBilling.getPrices()).toEqual({
    monthly: '6,99 €',
    annual: '59,99 €',
  });
});

test('a product that the store omits rejects', async () => {
  nativeBilling.getPrices.mockResolvedValue({
    'com.gigtill.app.monthly': '$6.99',
  });

  await expect(phoneBilling.getPrices()).rejects.toThrow(
    'The store returned no price for com.gigtill.app.annual',
  );
});

test('a purchase passes the plan’s product id and the account id', async () => {
  await phoneBilling.purchase('annual', 'user-1');

  expect(nativeBilling.purchaseProduct).toHaveBeenCalledWith(
    'com.gigtill.app.annual',
    'user-1',
  );
});

test('restore lists the purchases that the store’s refresh found', async () => {
  nativeBilling.syncPurchases.mockImplementation(async () => {
    nativeBilling.listPurchases.mockResolvedValue([{ id: '1', token: 'jws' }]);
  });

  expect(await phoneBilling.restore()).toEqual({
    purchases: [{ id: '1', token: 'jws' }],
  });
});
