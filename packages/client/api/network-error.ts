/** No response arrived from the API. The server may still have processed the request. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}
