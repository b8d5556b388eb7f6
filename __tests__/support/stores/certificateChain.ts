import { execFileSync } from 'node:child_process';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { signJwt } from '../../../server/subscription/stores/signJwt';

const CA_EXTENSION = 'basicConstraints=critical,CA:TRUE';

/** Creates a root, an intermediate and a leaf certificate with openssl, valid for two days from now. */
export function createCertificateChain({
  intermediateOid = '1.2.840.113635.100.6.2.1',
  leafOid = '1.2.840.113635.100.6.11.1',
} = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'gigtill-chain-'));
  const readFile = (name: string) => readFileSync(path.join(directory, name));
  const runOpenssl = (command: string) =>
    execFileSync('openssl', command.split(' '), {
      cwd: directory,
      stdio: 'pipe',
    });

  function issueCertificate(
    name: string,
    signingOptions: string,
    extensions: string[],
  ) {
    writeFileSync(path.join(directory, 'extensions'), extensions.join('\n'));
    runOpenssl(`ecparam -name prime256v1 -genkey -noout -out ${name}.key`);
    runOpenssl(`req -new -key ${name}.key -subj /CN=${name} -out request`);
    runOpenssl(
      `x509 -req -in request -sha256 -days 2 -set_serial 1 -extfile extensions ${signingOptions} -out ${name}.pem`,
    );
    return new X509Certificate(readFile(`${name}.pem`));
  }

  const root = issueCertificate('root', '-signkey root.key', [CA_EXTENSION]);
  const intermediate = issueCertificate(
    'intermediate',
    '-CA root.pem -CAkey root.key',
    [CA_EXTENSION, `${intermediateOid}=ASN1:NULL`],
  );
  const leaf = issueCertificate(
    'leaf',
    '-CA intermediate.pem -CAkey intermediate.key',
    [`${leafOid}=ASN1:NULL`],
  );
  const leafKey = createPrivateKey(readFile('leaf.key'));
  rmSync(directory, { recursive: true });

  const x5c = [leaf, intermediate, root].map(({ raw }) =>
    raw.toString('base64'),
  );
  return {
    root,
    signPayload: (payload: object) =>
      signJwt(
        { alg: 'ES256', x5c },
        { signedDate: Date.now(), ...payload },
        leafKey,
      ),
  };
}
