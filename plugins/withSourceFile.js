const { mkdir, writeFile } = require('node:fs/promises');
const { dirname, join } = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Writes `contents` to `relativePath` below android/app/src during prebuild. */
module.exports = function withSourceFile(config, relativePath, contents) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const path = join(modConfig.modRequest.platformProjectRoot, 'app/src', relativePath);
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, contents);
      return modConfig;
    },
  ]);
};
