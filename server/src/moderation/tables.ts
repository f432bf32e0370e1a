import type { ReportReason, ReportStatus, ReportSubject } from '@textile/contract';

/** `ownerId` is whose item it is, so that the row goes with their account. */
export type OwnedSubject = ReportSubject & { ownerId: string };

export type Hider = 'reports' | 'moderator';

export interface ModerationTables {
  reports: OwnedSubject & {
    id: string;
    reporterId: string;
    reason: ReportReason;
    status: ReportStatus;
    createdAt: number;
  };
  /** Apart from the reports, so that a hidden item can be found and restored after its reporters have left. */
  hidden_items: OwnedSubject & { hiddenBy: Hider; hiddenAt: number };
}
