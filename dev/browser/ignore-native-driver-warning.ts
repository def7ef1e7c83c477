const WARNING_PREFIX = 'Animated: `useNativeDriver` is not supported';

/** react-native-bouncy-checkbox always asks for the native driver, which only a phone has. */
export function ignoreNativeDriverWarning(): void {
  const logWarning = console.warn;
  console.warn = (...values: unknown[]) => {
    if (!String(values[0]).startsWith(WARNING_PREFIX)) {
      logWarning(...values);
    }
  };
}
