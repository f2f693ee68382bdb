function readPort(variableName: string, defaultPort: number): number {
  return Number(process.env[variableName] || defaultPort);
}

/** The ports of `npm run dev`, by the environment variable that overrides each. */
export const PORTS = {
  API_PORT: readPort('API_PORT', 8000),
  STAND_IN_PORT: readPort('STAND_IN_PORT', 4000),
  SMTP_PORT: readPort('SMTP_PORT', 2525),
  EXPO_PORT: readPort('EXPO_PORT', 8081),
};
