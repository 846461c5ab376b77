// Exports the iOS and Android bundles, and fails if either is too large or holds preview or test code.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const MOBILE_DIRECTORY = join(import.meta.dirname, '../apps/mobile');
const MAX_BYTECODE_BYTES = 8_000_000;
const FORBIDDEN_SOURCE_PATTERN =
  /apps\/(preview|server)\/|apps\/mobile\/test\/|\.test\.tsx?$|node_modules\/(sql\.js|react-native-web|react-dom|@testing-library)\//;

execFileSync('npx', ['expo', 'export', '--platform', 'ios', '--platform', 'android', '--source-maps'], {
  cwd: MOBILE_DIRECTORY,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  stdio: ['ignore', 'ignore', 'inherit'],
});

for (const platform of ['ios', 'android']) {
  const [bundlePath] = globSync(join(MOBILE_DIRECTORY, `dist/_expo/static/js/${platform}/*.hbc`));
  assert(bundlePath, `The export has no ${platform} bundle`);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode from ${sources.length} modules`);

  assert(
    sources.some((source) => source.includes('apps/mobile/src/adapters/native/')),
    `The ${platform} source map does not list the native adapters`,
  );
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
    `The ${platform} bundle holds preview or test code`,
  );
  assert(size <= MAX_BYTECODE_BYTES, `The ${platform} bundle exceeds ${MAX_BYTECODE_BYTES} bytes`);
}
