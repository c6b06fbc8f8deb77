import getPort from 'get-port';

/**
 * Checks every local address. On macOS and Windows, a listener on 0.0.0.0 starts although another program holds the
 * port on loopback, and the browser then reaches that program.
 */
export async function assertPortsFree(ports: number[]): Promise<void> {
  for (const port of ports) {
    if ((await getPort({ port })) === port) continue;
    throw new Error(
      `Port ${port} is in use. Stop the program that listens on it, such as an earlier "npm run dev", ` +
        'or change the port in dev/addresses.ts.',
    );
  }
}
