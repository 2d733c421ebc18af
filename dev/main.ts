import { runDevServers } from './launcher/dev-servers';
import { LaunchError } from './launcher/launch-error';

try {
  await runDevServers();
} catch (error) {
  console.error(error instanceof LaunchError ? error.message : error);
  process.exitCode = 1;
}
