import Constants from "expo-constants";

/** Returns an operator setting that app.config.js placed in `extra`. */
export function getAppSetting(name) {
  const value = Constants.expoConfig.extra[name];
  if (!value) {
    throw new Error(
      `The app setting ${name} is missing from extra in app.config.js`,
    );
  }
  return value;
}
