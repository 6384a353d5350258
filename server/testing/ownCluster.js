import {after, before} from 'node:test';
import {createDatabase, startPostgres} from './postgres.js';

/** A cluster for one test file to stop and start. `newSettings()` names a new, empty database. */
export function ownCluster(options) {
  const cluster = {
    newSettings: async () => ({
      DATABASE_URL: (await createDatabase(cluster.url)).url,
      SECRET: 'one secret for every server of a test',
    }),
  };
  before(async () => {
    Object.assign(cluster, await startPostgres(options));
    // The cluster is a daemon, which would outlive a test file that crashed.
    process.once('exit', cluster.stop);
  });
  after(() => {
    process.off('exit', cluster.stop);
    cluster.stop();
  });
  return cluster;
}
