import { sql } from 'kysely';
import type { DemoContext } from './demo-context.ts';
import { getTimeHoursAgo } from './lookups.ts';

const UNREAD_HOUR_COUNT = 6;

/**
 * The earlier steps insert records in their final state, so the triggers miss some events and date the
 * others now. This step writes each user's list from the records' own times.
 */
export async function seedNotifications(context: DemoContext): Promise<void> {
  const { database } = context;
  await sql`
    DELETE FROM notifications;

    INSERT INTO notifications (user_id, kind, request_id, client_name, property_id, subject, excerpt, created_at)
    SELECT request.owner_id, ('listing_' || reaction)::notification_kind, request.id, client_name,
      properties.id, properties.address, note, reacted_at
    FROM selection_items AS item
    JOIN selections ON selections.id = item.selection_id
    JOIN client_requests AS request ON request.id = selections.request_id
    JOIN properties ON properties.id = item.property_id
    WHERE reaction = 'liked' OR (reaction = 'declined' AND note <> '');

    INSERT INTO notifications (user_id, kind, request_id, client_name, actor_name, excerpt, created_at)
    SELECT owner_id, kind::notification_kind, request.id, client_name, full_name, text, event.created_at
    FROM (
      SELECT 'request_commented' AS kind, request_id, author_id, text, created_at FROM request_comments
      UNION ALL
      SELECT 'request_transferred', request_id, actor_id, '', created_at FROM request_events WHERE kind = 'transferred'
    ) AS event
    JOIN client_requests AS request ON request.id = event.request_id AND owner_id <> author_id
    JOIN staff ON staff.id = author_id;

    INSERT INTO notifications (user_id, kind, internal_request_id, actor_name, excerpt, created_at)
    SELECT recipient.id, 'internal_request_created'::notification_kind, request.id, author.full_name, text, created_at
    FROM internal_requests AS request
    JOIN staff AS author ON author.id = author_id
    JOIN staff AS recipient ON recipient.office_role = assignee_role
    WHERE status = 'open'
    UNION ALL
    SELECT author_id, 'internal_request_finished', request.id, full_name, result_note, finished_at
    FROM internal_requests AS request JOIN staff ON staff.id = assignee_id
    WHERE status = 'done';

    INSERT INTO notifications (user_id, kind, application_id, actor_name, subject, created_at)
    SELECT broker.id, 'application_submitted', application.id, author.full_name, bank || ' · ' || program_name, created_at
    FROM mortgage_applications AS application
    JOIN staff AS author ON author.id = author_id
    JOIN staff AS broker ON broker.office_role = 'broker'
    WHERE status = 'submitted';

    INSERT INTO notifications
      (user_id, kind, application_id, request_id, client_name, actor_name, subject, excerpt, created_at)
    SELECT owner_id, ('application_' || application.status)::notification_kind, application.id, request.id,
      client_name, full_name, bank || ' · ' || program_name, decision_note, decided_at
    FROM mortgage_applications AS application
    JOIN client_requests AS request ON request.id = application.request_id
    JOIN staff ON staff.id = decided_by_id;
  `.execute(database);

  await database
    .updateTable('notifications')
    .set({ isRead: true })
    .where('createdAt', '<', getTimeHoursAgo(context, UNREAD_HOUR_COUNT))
    .execute();
}
