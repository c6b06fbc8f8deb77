import { networkInterfaces } from 'node:os';

export const SERVER_PORT = 3000;
export const OUTBOX_PORT = 3001;
export const RIDER_PORT = 8081;
export const DRIVER_PORT = 8082;
export const CONSOLE_PORT = 8083;

/** This machine's IPv4 addresses. Those of a typical Wi-Fi network precede those of VPNs and containers. */
export function listNetworkAddresses(): string[] {
  const addresses = Object.values(networkInterfaces())
    .flatMap((assignments) => assignments ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return addresses.toSorted(
    (first, second) => Number(second.startsWith('192.168.')) - Number(first.startsWith('192.168.')),
  );
}
