/** Node's X509Certificate does not expose custom extensions, so they are read from its DER encoding. */
import type { X509Certificate } from 'node:crypto';

const EXTENSIONS_TAG = 0xa3;
/** A larger length byte counts the bytes that hold the length. */
const LONG_LENGTH_BASE = 0x80;

interface DerElement {
  tag: number;
  content: Buffer;
}

function parseElements(bytes: Buffer): DerElement[] {
  const elements: DerElement[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    const tag = bytes.readUInt8(offset);
    let length = bytes.readUInt8(offset + 1);
    offset += 2;
    if (length > LONG_LENGTH_BASE) {
      const lengthByteCount = length - LONG_LENGTH_BASE;
      length = bytes.readUIntBE(offset, lengthByteCount);
      offset += lengthByteCount;
    }
    elements.push({ tag, content: bytes.subarray(offset, offset + length) });
    offset += length;
  }
  return elements;
}

/** `oidHex` is the content of the extension's DER-encoded object identifier. */
export function hasExtension(
  certificate: X509Certificate,
  oidHex: string,
): boolean {
  const [outerSequence] = parseElements(certificate.raw);
  const [signedFields] = parseElements(outerSequence.content);
  return parseElements(signedFields.content)
    .filter(field => field.tag === EXTENSIONS_TAG)
    .flatMap(field => parseElements(field.content))
    .flatMap(extensionList => parseElements(extensionList.content))
    .map(extension => parseElements(extension.content)[0])
    .some(oid => oid.content.toString('hex') === oidHex);
}
