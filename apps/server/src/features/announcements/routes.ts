import {
  listDriverAnnouncementsEndpoint,
  listRiderAnnouncementsEndpoint,
} from '@campus-ride/domain/announcements/endpoints';
import type { Announcement } from '@campus-ride/domain/announcements/schemas';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { getDriver } from '../drivers/queries.ts';
import { listAnnouncements } from './announcements.ts';

export function registerAnnouncementRoutes(app: App, { database, clock }: AppContext): void {
  async function listAnnouncementViews(campusId: string, viewers: 'riders' | 'drivers'): Promise<Announcement[]> {
    const announcements = await listAnnouncements(database, campusId, clock.now());
    return announcements
      .filter(({ audience }) => audience === 'everyone' || audience === viewers)
      .map(({ id, message, endsAt }) => ({ id, message, endsAt: endsAt.toISOString() }));
  }

  app.route({ ...listRiderAnnouncementsEndpoint, handler: ({ params }) => listAnnouncementViews(params.id, 'riders') });
  app.route({
    ...listDriverAnnouncementsEndpoint,
    handler: async ({ user }) => listAnnouncementViews((await getDriver(database, user.id)).campusId, 'drivers'),
  });
}
