const fs = require('node:fs');
const path = require('node:path');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { tailwindCli } = require('nativewind/dist/metro/tailwind');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

/** Compiles the classes as Metro does for a phone, so that tests run nativewind's native runtime too. */
module.exports = async ({ rootDir }) => {
  const css = await tailwindCli(() => {}).getCSSForPlatform({
    platform: 'native',
    input: path.join(rootDir, 'global.css'),
    browserslist: 'last 1 version',
    browserslistEnv: 'native',
  });
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });

  // Renamed into place, since another run may be reading it.
  const file = path.join(rootDir, '.cache', 'phone-styles.json');
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(`${file}.${process.pid}`, JSON.stringify(styles));
  fs.renameSync(`${file}.${process.pid}`, file);
};
