import { usePathname } from "expo-router";
import { readdirSync } from "node:fs";
import path from "node:path";
import { useEffect } from "react";

const APP_DIRECTORY = path.resolve(__dirname, "../../app");
const ROOT_LAYOUT_KEY = "./_layout.js";

function listRouteKeys() {
  return readdirSync(APP_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith(".js"))
    .map((fileName) => `./${fileName}`);
}

function loadRoute(key) {
  return require(path.join(APP_DIRECTORY, key));
}

function PathnameObserver({ onPathname }) {
  const pathname = usePathname();
  useEffect(() => {
    onPathname(pathname);
  }, [onPathname, pathname]);
  return null;
}

/** Returns the equivalent of Metro's `require.context` for app/. `onPathname` receives each new pathname. */
export function createRouteContext(onPathname) {
  const { default: RootStackLayout, ...layoutExports } =
    loadRoute(ROOT_LAYOUT_KEY);

  function ObservedRootLayout() {
    return (
      <>
        <PathnameObserver onPathname={onPathname} />
        <RootStackLayout />
      </>
    );
  }

  function loadObservedRoute(key) {
    return key === ROOT_LAYOUT_KEY
      ? { ...layoutExports, default: ObservedRootLayout }
      : loadRoute(key);
  }

  return Object.assign(loadObservedRoute, { keys: listRouteKeys });
}
