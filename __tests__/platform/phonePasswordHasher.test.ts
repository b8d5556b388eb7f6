import { phonePasswordHasher } from '../../platform/phonePasswordHasher';

// The library implements Node's crypto API.
jest.mock('react-native-quick-crypto', () => require('node:crypto'));

const { createVerifier, verifyPassword } = phonePasswordHasher;

test.each([
  ['Señor downbeat', true],
  ['señor downbeat', false],
])(
  'the verifier of "Señor downbeat" answers %p with %p',
  async (password, expectedResult) => {
    const verifier = await createVerifier('Señor downbeat');

    expect(await verifyPassword(password, verifier)).toBe(expectedResult);
  },
);

test('a combining tilde matches a precomposed ñ, as on the server', async () => {
  const verifier = await createVerifier('Se\u00f1or downbeat');

  expect(await verifyPassword('Sen\u0303or downbeat', verifier)).toBe(true);
});

test('a verifier does not contain its password', async () => {
  expect(await createVerifier('downbeat')).not.toContain('downbeat');
});

test('two verifiers of one password have different hashes', async () => {
  const first = JSON.parse(await createVerifier('downbeat'));
  const second = JSON.parse(await createVerifier('downbeat'));

  expect(first.hash).not.toBe(second.hash);
});
