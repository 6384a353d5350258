// Where a socket event waits that is too large for NOTIFY. The names are the adapter's.
export default ({engine}) =>
  engine === 'postgres'
    ? [
        `create unlogged table socket_io_attachments (
          id bigserial primary key,
          created_at timestamptz not null default now(),
          payload bytea not null
        )`,
      ]
    : [];
