CREATE INDEX users_deleting ON users (id) WHERE status = 'deleting';
