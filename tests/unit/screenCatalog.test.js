import { SCREEN_CATALOG } from "../../dev/commands/screenCatalog";
import { readSourceFiles } from "../support/sourceFiles";

const NON_SCREEN_PATTERN = /_layout|\+native-intent/;

function getRoutePattern(filePath) {
  return filePath.replace(/^app|\/\(tabs\)|(\/index)?\.js$/g, "") || "/";
}

test("the screenshot catalog has every route in app/", () => {
  const catalogPatterns = SCREEN_CATALOG.map(
    ({ routePattern }) => routePattern,
  );

  const missingPatterns = readSourceFiles("app")
    .map(({ filePath }) => getRoutePattern(filePath))
    .filter(
      (pattern) =>
        !NON_SCREEN_PATTERN.test(pattern) && !catalogPatterns.includes(pattern),
    );

  expect(missingPatterns).toEqual([]);
});
