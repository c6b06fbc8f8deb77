import {
  addAnnouncementEndpoint,
  addClosureEndpoint,
  addRoadClosureEndpoint,
  endRoadClosureEndpoint,
  getCampusCalendarEndpoint,
  previewClosureEndpoint,
  previewRoadClosureEndpoint,
  removeAnnouncementEndpoint,
  removeClosureEndpoint,
  type CampusCalendar,
  type ClosureRequest,
} from '@campus-ride/domain/console/campus-calendar';
import type { AppContext } from '../context.ts';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { listAnnouncements } from '../features/announcements/announcements.ts';
import { getServiceCalendar } from '../features/calendar-records/get-service-calendar.ts';
import {
  closeRoad,
  closeService,
  endCalendarRecord,
  postAnnouncement,
} from '../features/campus-management/calendar-operations.ts';
import { previewRoadClosure } from '../features/road-closures/preview-road-closure.ts';
import { listRoadClosures } from '../features/road-closures/road-closures.ts';
import { previewClosure, type NewClosure } from '../features/service-calendar/closures.ts';
import type { App } from '../http/fastify-app.ts';
import { buildAffectedBookings } from './affected-bookings.ts';
import { runChangeOnce } from './run-change-once.ts';
import { runChange } from './run-change.ts';

const REMOVALS = [
  { table: 'serviceClosures', endpoint: removeClosureEndpoint },
  { table: 'roadClosures', endpoint: endRoadClosureEndpoint },
  { table: 'announcements', endpoint: removeAnnouncementEndpoint },
] as const;

/** A preview has no `message`. */
function buildClosure(
  campusId: string,
  { startsAt, endsAt, message = '' }: Omit<ClosureRequest, 'message'> & { message?: string },
): NewClosure {
  return { campusId, startsAt: new Date(startsAt), endsAt: new Date(endsAt), message };
}

async function getCampusCalendar({ database, clock }: AppContext, campusId: string): Promise<CampusCalendar> {
  const now = clock.now();
  const { closures } = await getServiceCalendar(database, campusId, now);
  const roadClosures = await listRoadClosures(database, campusId, now);
  const announcements = await listAnnouncements(database, campusId, now);

  return {
    closures,
    roadClosures: roadClosures.map((closure) => ({
      ...closure,
      startsAt: closure.startsAt.toISOString(),
      endsAt: closure.endsAt.toISOString(),
    })),
    announcements: announcements.map((announcement) => ({
      ...announcement,
      endsAt: announcement.endsAt.toISOString(),
    })),
  };
}

function registerClosureRoutes(app: App, context: AppContext): void {
  app.route({
    ...previewClosureEndpoint,
    handler: async ({ params, body }) =>
      buildAffectedBookings(
        await runInTransaction(context, (transaction) =>
          previewClosure(transaction, buildClosure(params.campusId, body)),
        ),
      ),
  });

  app.route({
    ...addClosureEndpoint,
    handler: (request) =>
      runChangeOnce(context, request, (transaction, operatorRequest) =>
        closeService(transaction, buildClosure(request.params.campusId, request.body), operatorRequest),
      ),
  });

  app.route({
    ...previewRoadClosureEndpoint,
    handler: async ({ params, body }) => {
      const closure = { ...buildClosure(params.campusId, body), ends: body.ends };
      const preview = await runInTransaction(context, (transaction) => previewRoadClosure(transaction, closure));
      return { ...preview, ...buildAffectedBookings(preview.bookings) };
    },
  });

  app.route({
    ...addRoadClosureEndpoint,
    handler: (request) => {
      const closure = { ...buildClosure(request.params.campusId, request.body), ends: request.body.ends };
      return runChangeOnce(context, request, (transaction, operatorRequest) =>
        closeRoad(transaction, closure, operatorRequest),
      );
    },
  });
}

export function registerCampusCalendarRoutes(app: App, context: AppContext): void {
  app.route({ ...getCampusCalendarEndpoint, handler: ({ params }) => getCampusCalendar(context, params.campusId) });
  registerClosureRoutes(app, context);

  app.route({
    ...addAnnouncementEndpoint,
    handler: ({ staff: actor, params, body: { reason, ...details } }) => {
      const announcement = { ...details, ...params, endsAt: new Date(details.endsAt) };
      return runChange(context, (transaction) => postAnnouncement(transaction, announcement, { actor, reason }));
    },
  });

  for (const { table, endpoint } of REMOVALS) {
    app.route({
      ...endpoint,
      handler: ({ staff: actor, params: { id }, body: { reason } }) =>
        runChange(context, (transaction) => endCalendarRecord(transaction, { table, id }, { actor, reason })),
    });
  }
}
