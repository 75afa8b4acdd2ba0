const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

/** Expo takes its entry from package.json, so each dev entry point is a project directory. */
exports.createMetroConfig = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  return {
    ...config,
    watchFolders: [...config.watchFolders, path.resolve(projectDirectory, "../..")],
  };
};
