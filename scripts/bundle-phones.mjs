// Builds the iOS and Android bundles, and fails if either passes the size limit.
import { readFileSync, statSync } from 'node:fs';
import { run } from './run.mjs';

const MAX_BYTES = 6_000_000;
const PLATFORMS = ['ios', 'android'];

// The Hermes compiler has no build for Linux on Arm, so there the bundles stay JavaScript.
const hasCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

run(
  `npx expo export ${PLATFORMS.map((platform) => `--platform ${platform}`).join(' ')} --output-dir build ${hasCompiler ? '' : '--no-bytecode'}`,
);

const { fileMetadata } = JSON.parse(readFileSync('build/metadata.json', 'utf8'));
for (const platform of PLATFORMS) {
  const { size } = statSync(`build/${fileMetadata[platform].bundle}`);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of ${hasCompiler ? 'bytecode' : 'JavaScript'}, limit ${MAX_BYTES / 1e6} MB`,
  );
  if (size > MAX_BYTES) process.exitCode = 1;
}
