const { withAppBuildGradle, withXcodeProject } = require('expo/config-plugins');

// React Native's two defaults, and one that saves 1.2 MB: most functions need a second, 40-byte header only to
// hold the index of their name. React Native's Xcode script takes no compiler flags.
const ANDROID_HERMES_FLAGS = ['-O', '-output-source-map', '-fstrip-function-names'];

/** Passes the flags in a second `react` block, so that the template's own block needs no edit. */
function withAndroidHermesFlags(config) {
  return withAppBuildGradle(config, (gradleConfig) => {
    const block = `\nreact {\n    hermesFlags = ${JSON.stringify(ANDROID_HERMES_FLAGS)}\n}\n`;
    if (!gradleConfig.modResults.contents.includes(block)) gradleConfig.modResults.contents += block;
    return gradleConfig;
  });
}

/** Unless `SOURCEMAP_FILE` is set, Xcode's build embeds the debug information in the bytecode. */
function withIosSourceMap(config) {
  return withXcodeProject(config, (xcodeConfig) => {
    xcodeConfig.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(PROJECT_DIR)/main.jsbundle.map"',
      'Release',
    );
    return xcodeConfig;
  });
}

/** Keeps what only a debugger needs in the source maps and out of a release's bytecode. */
function withBytecodeOptions(config) {
  return withIosSourceMap(withAndroidHermesFlags(config));
}

module.exports = withBytecodeOptions;
module.exports.ANDROID_HERMES_FLAGS = ANDROID_HERMES_FLAGS;
