const { withAppDelegate } = require("expo/config-plugins");

const replaceOnce = require("./replaceOnce");

const END_OF_LAUNCH =
  /(?= {4}return super\.application\(application, didFinishLaunchingWithOptions)/;
// It waits because every launch begins with no scene, and one that gets a scene must start
// React Native from there, with the link that opened the app.
const START_WITHOUT_A_SCENE = `    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      if application.connectedScenes.isEmpty {
        factory.rootViewFactory.initializeReactHost(
          launchOptions: launchOptions,
          bundleConfiguration: factory.bundleConfiguration,
          devMenuConfiguration: RCTDevMenuConfiguration.default())
      }
    }

`;

/**
 * With scenes, Expo starts JavaScript only when a window opens. When iOS launches the app for a
 * position or the background poll there is none, and our tasks would never run.
 */
module.exports = (config) =>
  withAppDelegate(config, (mod) =>
    replaceOnce(mod, END_OF_LAUNCH, START_WITHOUT_A_SCENE),
  );
