export function useFonts() {
  return [true, null];
}

export function isLoaded() {
  return true;
}

export async function loadAsync() {}
