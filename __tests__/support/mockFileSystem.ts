/** An in-memory @dr.pogodin/react-native-fs that rejects where the library does on iOS. */

/** Each file's content by path. A directory's content is null. */
export const files = new Map<string, string | null>();

export const CachesDirectoryPath = '/cache';
export const DocumentDirectoryPath = '/documents';

function normalizePath(path: string) {
  return path.replace(/^file:\/\//, '');
}

function listDescendants(path: string) {
  return [...files.keys()].filter(key => key.startsWith(`${path}/`));
}

function assertExists(path: string) {
  if (!files.has(path)) {
    throw new Error(`ENOENT: no such file or directory, ${path}`);
  }
}

export async function exists(path: string) {
  return files.has(normalizePath(path));
}

export async function mkdir(path: string) {
  files.set(path, null);
}

export async function readdir(path: string) {
  assertExists(path);
  return listDescendants(path).map(key => key.slice(path.length + 1));
}

export async function readFile(path: string) {
  assertExists(path);
  return files.get(path);
}

export async function writeFile(path: string, content: string) {
  assertExists(path.slice(0, path.lastIndexOf('/')));
  files.set(path, content);
}

export async function unlink(pathOrUri: string) {
  const path = normalizePath(pathOrUri);
  assertExists(path);
  [path, ...listDescendants(path)].forEach(key => files.delete(key));
}

export async function moveFile(sourcePath: string, destinationPath: string) {
  if (files.has(destinationPath)) {
    throw new Error(`An item with the name ${destinationPath} already exists`);
  }
  await writeFile(destinationPath, await readFile(sourcePath));
  await unlink(sourcePath);
}
