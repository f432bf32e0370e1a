// npm runs this before packing and when installing from git, which need a build, and after installing in a checkout, which does not.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { install, root } from './steps.js';

const command = process.env.npm_command;
const project = process.env.npm_config_local_prefix ?? root;
const isOwnInstall = command !== 'pack' && command !== 'publish' && path.resolve(project) === path.resolve(root);

if (!isOwnInstall) {
  if (!existsSync(path.join(root, 'node_modules/expo'))) await install();
  await import('./build.js');
}
