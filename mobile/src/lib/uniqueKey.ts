/** Tells one request or stored row from another. It is no secret, so it needs no crypto module. */
export const uniqueKey = (): string =>
  `${Date.now().toString(36)}-${Math.random().toString(36).slice(2).padEnd(10, '0')}`;
