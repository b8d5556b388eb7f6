import { verifyAppStoreJws } from '../../../server/subscription/stores/verifyAppStoreJws';
import { createCertificateChain } from '../../support/stores/certificateChain';

const { root, signPayload } = createCertificateChain();

test('a payload signed under the trusted root is returned', () => {
  expect(
    verifyAppStoreJws(signPayload({ productId: 'a' }), root),
  ).toMatchObject({ productId: 'a' });
});

test('a chain with the same names under another root is refused', () => {
  const jws = createCertificateChain().signPayload({});

  expect(() => verifyAppStoreJws(jws, root)).toThrow(
    'x5c does not chain to the root certificate',
  );
});

test.each(['leafOid', 'intermediateOid'])(
  'a chain with another %s is refused',
  optionName => {
    const chain = createCertificateChain({
      [optionName]: '1.2.840.113635.100.6.32',
    });

    expect(() => verifyAppStoreJws(chain.signPayload({}), chain.root)).toThrow(
      'x5c lacks an App Store extension',
    );
  },
);

test('a payload that was changed after signing is refused', () => {
  const [header, , signature] = signPayload({ productId: 'a' }).split('.');
  const [, otherPayload] = signPayload({ productId: 'b' }).split('.');

  expect(() =>
    verifyAppStoreJws(`${header}.${otherPayload}.${signature}`, root),
  ).toThrow('The signature does not match the leaf certificate');
});

test('a payload signed outside the certificates’ validity is refused', () => {
  expect(() => verifyAppStoreJws(signPayload({ signedDate: 0 }), root)).toThrow(
    'A certificate is not valid at signedDate 0',
  );
});
