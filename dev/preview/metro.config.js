const { getDefaultConfig } = require('expo/metro-config');

const releaseConfig = require('@eixo/mobile/metro.config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;

module.exports = config;
