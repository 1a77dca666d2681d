import { createRequire } from 'node:module';

const { dependencies } = createRequire(import.meta.url)('./package.json');

// Our packages are TypeScript source, so they are compiled in. So is TypeBox, whose hundreds of
// small modules would take longer to load than the rest of the server.
const COMPILED_IN = ['@placard/domain', '@placard/messages', 'typebox'];

export default {
  absWorkingDir: import.meta.dirname,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(dependencies).filter(name => !COMPILED_IN.includes(name)),
};
