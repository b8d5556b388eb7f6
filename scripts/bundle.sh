#!/usr/bin/env bash
# Builds the iOS and Android release bundles into build/ and compiles them to Hermes bytecode.
set -euo pipefail
cd "$(dirname "$0")/.."

case "$(uname -s)" in
  Darwin) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
esac

for platform in ios android; do
  output_directory="build/$platform"
  mkdir -p "$output_directory"
  npx react-native bundle --platform "$platform" --dev false --minify false --entry-file index.js \
    --bundle-output "$output_directory/index.js" --sourcemap-output "$output_directory/index.js.map" \
    --assets-dest "$output_directory"
  node scripts/checkBundleSources.js "$output_directory/index.js.map"
  "$hermesc" -O -w -emit-binary -out "$output_directory/index.hbc" "$output_directory/index.js"
  echo "Built $output_directory/index.hbc"
done
