// Usage: runBatch.ts <run count> <first seed>, with the emulators running.
import '../support/useWebChannel';

import { setLogLevel } from 'firebase/app';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../dev/environment';
import { runCleanups } from '../support/cleanups';
import { runSimulation } from './runSimulation';

// The SDK logs each injected disconnection.
setLogLevel('silent');

/** The emulator scans a whole collection for each query, so the companies of earlier runs would slow the next. */
async function deleteAllDocuments(): Promise<void> {
  const documentsPath = `emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  await fetch(`http://${LOOPBACK_HOST}:${PORTS.firestore}/${documentsPath}`, { method: 'DELETE' });
}

async function runSimulations(runCount: number, firstSeed: number): Promise<void> {
  let failureCount = 0;
  for (let seed = firstSeed; seed < firstSeed + runCount; seed++) {
    try {
      await runSimulation(seed);
      console.log(`Seed ${seed} passed`);
    } catch (error) {
      failureCount++;
      console.error(`${error.message}\nReplay: npm run test:faults -- --runs 1 --seed ${seed}`);
    }
    await runCleanups();
    await deleteAllDocuments();
  }
  console.log(`${runCount - failureCount} passed, ${failureCount} failed`);
  process.exit(failureCount > 0 ? 1 : 0);
}

void runSimulations(Number(process.argv[2]), Number(process.argv[3]));
