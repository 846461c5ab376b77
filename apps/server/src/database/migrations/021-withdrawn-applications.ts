import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await addWithdrawnStatus(database);
  await withdrawOnRequestClosure(database);
}

/** The type is replaced, because a value added by ALTER TYPE cannot be used in the same transaction. */
async function addWithdrawnStatus(database: Kysely<unknown>): Promise<void> {
  await sql`
    DROP TRIGGER add_notification ON mortgage_applications;
    ALTER TABLE mortgage_applications
      DROP CONSTRAINT mortgage_applications_decision_is_complete,
      ALTER status DROP DEFAULT,
      ALTER status TYPE text;
    DROP TYPE application_status;

    CREATE TYPE application_status AS ENUM ('submitted', 'approved', 'rejected', 'withdrawn');
    ALTER TABLE mortgage_applications ALTER status TYPE application_status USING status::application_status;
    -- For a withdrawn application, decided_at is the time of the withdrawal.
    ALTER TABLE mortgage_applications
      ALTER status SET DEFAULT 'submitted',
      ADD CONSTRAINT mortgage_applications_decision_is_complete CHECK (
        (decided_at IS NULL) = (status = 'submitted')
        AND (decided_by_id IS NULL) = (status IN ('submitted', 'withdrawn')));
    CREATE TRIGGER add_notification AFTER INSERT OR UPDATE OF status ON mortgage_applications FOR EACH ROW
      WHEN (NEW.status <> 'withdrawn') EXECUTE FUNCTION notify_of_application();
  `.execute(database);
}

async function withdrawOnRequestClosure(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE FUNCTION withdraw_request_applications() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE mortgage_applications SET status = 'withdrawn', decided_at = now()
      WHERE request_id = NEW.id AND status = 'submitted';
      RETURN NULL;
    END $$;
    CREATE TRIGGER withdraw_applications AFTER UPDATE OF status ON client_requests FOR EACH ROW
      WHEN (NEW.status IN ('refused', 'done')) EXECUTE FUNCTION withdraw_request_applications();

    UPDATE mortgage_applications SET status = 'withdrawn', decided_at = now()
    WHERE status = 'submitted' AND request_id IN (SELECT id FROM client_requests WHERE status IN ('refused', 'done'));
  `.execute(database);
}
