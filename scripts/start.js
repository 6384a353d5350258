// Installs and builds what is missing, then runs the local-plans command with the same arguments.
// All in this process, so that a signal sent to it reaches the server.
import {installWhatIsMissing} from './lib/install.js';

installWhatIsMissing({withDev: false});
const {buildWeb} = await import('./lib/webBuild.js');
await buildWeb();
await import('../server/bin/local-plans.js');
