import { setUpTestServer } from '../../support/testServer';
import { createHttpClient } from '../../support/testUser';

const server = setUpTestServer();

test.each([
  ['/legal/terms', '<h1>Terms of use</h1>'],
  ['/legal/privacy', '<h1>Privacy policy</h1>'],
])('%s is served with no session', async (path, expectedHeading) => {
  expect((await createHttpClient(server).get(path)).data).toContain(
    expectedHeading,
  );
});
