import type { MigrationStep } from './tools';

export const opportunities: MigrationStep = ({ run }) => run();
