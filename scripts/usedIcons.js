import { createHash } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';
import { filesIn, root } from './steps.js';

const glyphs = createRequire(path.join(root, 'mobile/package.json'))(
  '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json',
);
const read = (file) => readFileSync(path.join(root, file));

/** Cuts the exported icon font down to the glyphs that the sources name. */
export async function keepUsedIcons(sources) {
  const code = sources
    .flatMap(filesIn)
    .filter((file) => /\.tsx?$/.test(file))
    .map(read)
    .join('\n');
  const used = Object.keys(glyphs).filter((name) => code.includes(`'${name}'`) || code.includes(`"${name}"`));

  const exported = filesIn('dist/web');
  const font = exported.find((file) => /Ionicons\.\w+\.ttf$/.test(file));
  const subset = await subsetFont(read(font), String.fromCodePoint(...used.map((name) => glyphs[name])));

  // Browsers keep assets for good, so other glyphs need another name.
  const name = `Ionicons.${createHash('md5').update(subset).digest('hex')}.ttf`;
  writeFileSync(path.join(root, path.dirname(font), name), subset);
  rmSync(path.join(root, font));
  for (const script of exported.filter((file) => file.endsWith('.js'))) {
    writeFileSync(path.join(root, script), read(script).toString().replaceAll(path.basename(font), name));
  }
}
