import type { MigrationStep } from './tools';

export const profileSections: MigrationStep = ({ run }) => run();
