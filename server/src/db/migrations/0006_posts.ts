import type { MigrationStep } from './tools';

export const posts: MigrationStep = ({ run }) => run();
