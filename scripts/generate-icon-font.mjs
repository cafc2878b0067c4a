// Writes the subset of MaterialCommunityIcons that the app names. The full set has 7,000 glyphs,
// whose font and name table would both be loaded at launch.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

const SOURCE_DIRECTORIES = ['app', 'components', 'constants', 'hooks', 'lib', 'providers'];
const ICON_SET_DIRECTORY = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const STRING_LITERAL_PATTERN = /(?<=['"])[a-z\d-]+(?=['"])/g;

function listStringLiterals(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .flatMap(
      (fileName) =>
        readFileSync(path.join(directory, fileName), 'utf8').match(STRING_LITERAL_PATTERN) ?? [],
    );
}

const literals = new Set(SOURCE_DIRECTORIES.flatMap(listStringLiterals));
const allGlyphs = JSON.parse(
  readFileSync(`${ICON_SET_DIRECTORY}/glyphmaps/MaterialCommunityIcons.json`, 'utf8'),
);
const glyphs = Object.fromEntries(Object.entries(allGlyphs).filter(([name]) => literals.has(name)));

const font = readFileSync(`${ICON_SET_DIRECTORY}/Fonts/MaterialCommunityIcons.ttf`);
const characters = String.fromCodePoint(...Object.values(glyphs));
writeFileSync(
  'assets/fonts/material-icons.ttf',
  await subsetFont(font, characters, { targetFormat: 'sfnt' }),
);
writeFileSync('constants/icon-glyphs.json', `${JSON.stringify(glyphs, null, 2)}\n`);
