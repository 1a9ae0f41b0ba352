import getPort, { portNumbers } from 'get-port';

const FIRST_PORT = 12_000;
const RANGE_SIZE = 20;
const RANGE_COUNT = 1000;

/**
 * Returns a free loopback port for a server that needs seconds to start. Each
 * process has its own range, below the ports that the system assigns, so that
 * neither a concurrent test run nor an outgoing connection takes it meanwhile.
 */
export function findFreePort() {
  const firstPort = FIRST_PORT + (process.pid % RANGE_COUNT) * RANGE_SIZE;
  return getPort({
    host: '127.0.0.1',
    port: portNumbers(firstPort, firstPort + RANGE_SIZE - 1),
  });
}
