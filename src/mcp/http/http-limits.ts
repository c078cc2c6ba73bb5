export const MAX_BODY_BYTES = 1024 * 1024;
/** Applies to the request line with its headers, and separately to chunk headers and trailers. */
export const MAX_HEADER_BYTES = 8 * 1024;
export const MAX_CONNECTIONS = 32;
/** Leaves connections free for other computers while one holds many open. */
export const MAX_CONNECTIONS_PER_ADDRESS = 16;
export const MAX_PIPELINED_REQUESTS = 8;
/** Bounds an idle connection, and a request from its first byte to its response. */
export const CONNECTION_TIMEOUT_MS = 30_000;
