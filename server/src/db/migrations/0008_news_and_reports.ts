import type { MigrationStep } from './tools';

export const newsAndReports: MigrationStep = ({ run }) => run();
