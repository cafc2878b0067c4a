// Fails when a bundle in dist/ contains a module from dev/ or tests/.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
// Source maps list each module by its path from the project root, with a leading slash.
const RELEASE_ENTRY = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests)\//;

function readBundleSources(platform) {
  const directory = path.join('dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

function checkBundle(platform) {
  const sources = readBundleSources(platform);
  if (!sources.includes(RELEASE_ENTRY)) {
    throw new Error(`Source map does not list ${RELEASE_ENTRY}: platform=${platform}`);
  }

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `Release bundle contains development code: platform=${platform}, sources=${developmentSources.join(', ')}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or tests/`);
}

for (const platform of PLATFORMS) checkBundle(platform);
