/** Development builds and the preview need no Expo account, version check or telemetry. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
