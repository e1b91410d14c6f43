import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { ClientStateProvider } from "../lib/contexts/ClientStateContext";
import { ClockProvider } from "../lib/contexts/ClockContext";
import { ServicesContext } from "../lib/contexts/ServicesContext";
import { useAppFonts } from "../lib/hooks/useAppFonts";
import RenderErrorBoundary from "./errors/RenderErrorBoundary";

// The root layout hides the splash screen, once the fonts and the stored state are loaded.
preventAutoHideAsync();

function getRouteContext() {
  return require.context("../app", true, /\.js$/);
}

/** What every entry point renders. Tests pass `context` and `location`, because Jest has no require.context. */
export default function AppRoot({ services, context, location }) {
  const areFontsSettled = useAppFonts();

  return (
    <ServicesContext value={services}>
      <ClockProvider>
        <ClientStateProvider>
          {areFontsSettled && (
            <RenderErrorBoundary>
              <ExpoRoot
                context={context ?? getRouteContext()}
                location={location}
              />
            </RenderErrorBoundary>
          )}
        </ClientStateProvider>
      </ClockProvider>
    </ServicesContext>
  );
}
