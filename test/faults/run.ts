import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

/** The emulator and the simulation's process retain about 20 MB per run, so each batch starts its own. */
const BATCH_RUN_COUNT = 100;

const BATCH_COMMAND = ['dev/scripts/withBackend.ts', '--no-triggers', 'tsx', 'test/faults/runBatch.ts'];

const { values: options } = parseArgs({
  options: { runs: { type: 'string', default: '100' }, seed: { type: 'string', default: '1' } },
});
const runCount = Number(options.runs);
const firstSeed = Number(options.seed);
if (!Number.isInteger(runCount) || runCount < 1 || !Number.isInteger(firstSeed))
  throw new Error(
    `--runs must be a positive integer and --seed an integer: ${options.runs}, ${options.seed}.`,
  );

const failedBatches: string[] = [];
for (let seed = firstSeed; seed < firstSeed + runCount; seed += BATCH_RUN_COUNT) {
  const batchRunCount = Math.min(BATCH_RUN_COUNT, firstSeed + runCount - seed);
  const { status } = spawnSync('tsx', [...BATCH_COMMAND, `${batchRunCount}`, `${seed}`], {
    stdio: 'inherit',
  });
  if (status !== 0) failedBatches.push(`${seed} to ${seed + batchRunCount - 1}`);
}

console.log(
  failedBatches.length === 0
    ? `All ${runCount} runs passed`
    : `Failures among seeds ${failedBatches.join(', ')}`,
);
process.exitCode = failedBatches.length === 0 ? 0 : 1;
