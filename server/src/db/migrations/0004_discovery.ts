import type { MigrationStep } from './tools';

export const discovery: MigrationStep = ({ run }) => run();
