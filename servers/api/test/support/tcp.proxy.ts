import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { listenOnLoopback } from '@placard/dev/support/loopback';
import pg from 'pg';

/** A proxy to the test database whose connections can be dropped and refused. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let isAvailable = true;

  const server = createServer(socket => {
    if (!isAvailable) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  }).unref();

  const url = new URL(`postgres://127.0.0.1:${await listenOnLoopback(server)}/${database}`);
  Object.assign(url, { username: user, password: password ?? '' });
  return {
    url: url.href,
    setAvailable(value) {
      isAvailable = value;
      if (!value) for (const socket of sockets) socket.destroy();
    },
  };
}
