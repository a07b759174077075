// For scripts outside Jest: load the Firestore build that jest.config.js selects, for the reason given there.
const path = require('node:path');

require('./closeChannelSockets');

const nodeBuild = require.resolve('@firebase/firestore');
const webChannelBuild = path.join(path.dirname(nodeBuild), 'index.cjs.js');

globalThis.XMLHttpRequest = require('xhr2');
globalThis.self ??= globalThis;

require(webChannelBuild);
require.cache[nodeBuild] = require.cache[webChannelBuild];
require('firebase/firestore').setLogLevel('error');
require('firebase/firestore/lite').setLogLevel('error');
