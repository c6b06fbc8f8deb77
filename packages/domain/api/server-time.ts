/** Every API response carries the server's clock in this header, as milliseconds since the epoch. */
export const SERVER_TIME_HEADER = 'x-server-time';
