// Jest's module loader, taught to restart the app: `forgetAppModules()` drops every module of
// `src/` with all that it held, and keeps the libraries and the mocks, which stand for the phone.
const { join } = require("node:path");

const JestRuntime = require("jest-runtime").default;

const askStandIn = require("./standInThread");

const SOURCE = join(__dirname, "../src");
// It holds only what was fixed at build time, which some tests change.
const BUILD_SETTINGS = join(SOURCE, "device/build.js");

const isTest = (file) =>
  file.endsWith(".test.js") || file.startsWith(__dirname);
const isApp = (file) => file.startsWith(SOURCE) && !isTest(file);

module.exports = class Runtime extends JestRuntime {
  constructor(config, environment, ...others) {
    super(config, environment, ...others);
    environment.global.askStandIn = askStandIn;
    environment.global.forgetAppModules = () => {
      for (const file of this._moduleRegistry.keys())
        if (isApp(file) && file !== BUILD_SETTINGS)
          this._moduleRegistry.delete(file);
    };
  }

  // What a test imports from the app always comes from the run that is under way.
  requireModuleOrMock(from, name) {
    const load = () => super.requireModuleOrMock(from, name);
    const loaded = load();
    const isAppModule =
      isTest(from) &&
      loaded?.__esModule &&
      /^[~.]/.test(name) &&
      isApp(this._resolver.resolveModule(from, name.replace("~", SOURCE)));
    return isAppModule
      ? new Proxy(loaded, { get: (_first, key) => load()[key] })
      : loaded;
  }
};
