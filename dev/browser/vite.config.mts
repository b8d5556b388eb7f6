import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

// Libraries ship their browser implementations under these extensions. The project has none.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const WORKLET_SOURCE_PATTERN =
  /['"]worklet['"]|['"]react-native-(reanimated|worklets|gesture-handler)['"]/;

/** Runs the worklets Babel plugin, without which animations and dragging silently fail. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.(js|tsx?)$/, exclude: /\/\.vite/ },
        code: WORKLET_SOURCE_PATTERN,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          babelrc: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['jsx', 'typescript'],
          },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  // Several React Native libraries ship JSX in .js files.
  const moduleTypes = { '.js': 'jsx' } as const;
  return {
    root: import.meta.dirname,
    base: '/preview/',
    cacheDir: process.env.PREVIEW_CACHE_DIRECTORY,
    logLevel: 'warn',
    define,
    plugins: [createWorkletsPlugin()],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      // The entry point of react-native-draggable-flatlist is TypeScript source.
      extensions: ['.tsx'],
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        transform: { define },
        moduleTypes,
        plugins: [createWorkletsPlugin()],
      },
    },
    build: { chunkSizeWarningLimit: 10_000, rolldownOptions: { moduleTypes } },
    server: {
      host: '127.0.0.1',
      port: Number(process.env.PREVIEW_PORT ?? 5173),
    },
  };
});
