export const CloseCode = {
  SERVER_SHUTDOWN: 1001,
  INTERNAL_ERROR: 1011,
  INVALID_MESSAGE: 4400,
  /** The app asks for a new sign-in on this code, and reconnects on any other. */
  INVALID_TOKEN: 4401,
  AUTH_TIMEOUT: 4408,
  LIMIT_EXCEEDED: 4429,
} as const;
