import type { Flag } from '../db/store';

export interface MediaTables {
  /** `subjectId` is the post, profile or news item that shows the image, and null until one does. */
  media: { name: string; ownerId: string; subjectId: string | null; needsSignature: Flag; createdAt: number };
}
