import appConfig from "../app.config";

process.env.DEMO_BUILD = "1";

export default { expoConfig: appConfig() };
