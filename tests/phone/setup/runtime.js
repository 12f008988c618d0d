const path = require('node:path');
const Runtime = require('jest-runtime').default;

const reloaded = ['app', 'components', 'config', 'hooks', 'services', 'store', 'tests/phone/setup/modules'];

/**
 * Lets a test forget the app's own modules, as the end of its process does. `jest.resetModules` would also
 * load a second React, which the test's `screen` knows nothing of.
 */
module.exports = class PhoneRuntime extends Runtime {
  constructor(config, environment, ...rest) {
    super(config, environment, ...rest);
    const folders = reloaded.map((folder) => path.join(config.rootDir, folder, path.sep));
    environment.global.forgetAppModules = () => {
      for (const file of this._moduleRegistry.keys()) {
        if (folders.some((folder) => file.startsWith(folder))) this._moduleRegistry.delete(file);
      }
    };
  }
};
