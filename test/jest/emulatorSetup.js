require('../support/closeChannelSockets');
const { runCleanups } = require('../support/cleanups');

globalThis.XMLHttpRequest = require('xhr2');

// WebChannel looks its globals up on `self`.
globalThis.self ??= globalThis;

// The SDK warns about every refused request and closed stream, which tests cause on purpose.
require('firebase/firestore').setLogLevel('error');
require('firebase/firestore/lite').setLogLevel('silent');

afterEach(runCleanups);

// The Auth emulator closes an idle socket while a worker is busy compiling, and its reuse fails with EPIPE.
require('node:http').globalAgent.keepAlive = false;

const { findMissingIndex, recordedQueries } = require('../support/indexCheck');

afterEach(() => {
  const missingIndexes = new Set(recordedQueries.splice(0).map(findMissingIndex).filter(Boolean));
  if (missingIndexes.size > 0)
    throw new Error(`firestore.indexes.json lacks: ${[...missingIndexes].join('; ')}`);
});
