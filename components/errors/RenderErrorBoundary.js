import { hide as hideSplashScreen } from "expo-splash-screen";
import { Component } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { AppearanceProvider } from "../../lib/contexts/AppearanceContext";
import { reportError } from "../../lib/reportError";
import OverlayProvider from "../overlays/OverlayProvider";
import RenderErrorScreen from "./RenderErrorScreen";

/** Replaces `children`, the router included, with the error screen when one of them throws while rendering. */
export default class RenderErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    reportError(error);
    // After an error in the first render, the root layout has not hidden it.
    hideSplashScreen();
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <AppearanceProvider>
            <KeyboardProvider>
              <OverlayProvider>
                <RenderErrorScreen
                  onRetry={() => this.setState({ hasError: false })}
                />
              </OverlayProvider>
            </KeyboardProvider>
          </AppearanceProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }
}
