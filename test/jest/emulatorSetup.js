const { runCleanups } = require('../support/cleanups');

afterEach(runCleanups);
