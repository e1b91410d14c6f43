import { useRouter } from "expo-router";

/** Returns `navigateBack()`. A screen opened by a link has no history, so it is replaced by Home. */
export function useBackNavigation() {
  const router = useRouter();

  return function navigateBack() {
    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace("/");
    }
  };
}
