import { startBackend } from './backend';
import { runCommand, runScript } from './processes';

// Runs the command in the arguments against its own emulators and SMTP server.
runScript(async () => {
  await startBackend();
  await runCommand(process.argv.slice(2));
});
