-- Up Migration

-- Tells every server process, at the commit, to look at an account again. The argument names the account's column.
CREATE FUNCTION notify_account() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('account_changed', to_jsonb(OLD) ->> TG_ARGV[0]);
  RETURN NULL;
END $$;

CREATE TRIGGER notify_account AFTER UPDATE OF version ON users
  FOR EACH ROW EXECUTE FUNCTION notify_account('id');

-- Deleting an account deletes its sessions too.
CREATE TRIGGER notify_account AFTER DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION notify_account('user_id');
