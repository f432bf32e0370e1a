import { serviceApi } from '@textile/contract';
import { sql } from 'kysely';
import type { Feature } from './feature';

export const service: Feature = {
  routes(api, { db, config, cluster, publicUrl }) {
    api.route(serviceApi.health, async () => {
      await sql`select 1`.execute(db.query);
      return { status: cluster?.isCutOff() ? 'degraded' : 'ok' } as const;
    });
    api.route(serviceApi.about, async () => ({
      contactEmail: config.CONTACT_EMAIL ?? config.MAIL_FROM ?? null,
      publicUrl: publicUrl(),
    }));
  },
  sweep: async ({ cluster }) => cluster?.forgetOldEvents(),
};
