import type { AccountTables } from '../accounts/tables';
import type { ChatTables } from '../chat/tables';
import type { ConnectionTables } from '../connections/tables';
import type { DiscoveryTables } from '../discovery/tables';
import type { MediaTables } from '../media/tables';
import type { MemberTables } from '../members/tables';
import type { ModerationTables } from '../moderation/tables';
import type { NewsTables } from '../news/tables';
import type { NotificationTables } from '../notifications/tables';
import type { OpportunityTables } from '../opportunities/tables';
import type { PostTables } from '../posts/tables';
import type { ProfileTables } from '../profiles/tables';

export interface Tables
  extends
    AccountTables,
    ChatTables,
    ConnectionTables,
    DiscoveryTables,
    MediaTables,
    MemberTables,
    ModerationTables,
    NewsTables,
    NotificationTables,
    OpportunityTables,
    PostTables,
    ProfileTables {
  server_secrets: { name: string; value: string };
}
