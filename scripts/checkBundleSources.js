// Fails when the source map given as the first argument lists a file that must not be released.
const fs = require('node:fs');
const path = require('node:path');

const FORBIDDEN_PATH_PATTERN =
  /^(dev|server|__tests__|node_modules\/(react-native-web|react-dom))\//;

const sourceMapPath = process.argv[2];
const { sections } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
const forbiddenPaths = sections
  .flatMap(section => section.map.sources)
  .map(source => path.relative(process.cwd(), source))
  .filter(source => FORBIDDEN_PATH_PATTERN.test(source));

if (forbiddenPaths.length > 0) {
  throw new Error(
    `${sourceMapPath} lists non-release files: ${forbiddenPaths.join(', ')}`,
  );
}
