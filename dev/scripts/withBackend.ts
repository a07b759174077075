import { setTriggersEnabled } from '../triggers';
import { startBackend } from './backend';
import { runCommand, runScript } from './processes';

// Usage: withBackend.ts [--no-triggers] <command>
// Runs the command against its own emulators and SMTP server.
runScript(async () => {
  const args = process.argv.slice(2);
  const hasTriggers = args[0] !== '--no-triggers';
  await startBackend();
  if (!hasTriggers) await setTriggersEnabled(false);
  await runCommand(hasTriggers ? args : args.slice(1));
});
