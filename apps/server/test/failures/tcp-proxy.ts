import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { getListeningPort } from '../ports.ts';

/** A loopback proxy that makes the service behind it fail for the server under test alone. */
export class TcpProxy {
  #mode: 'forward' | 'reset' | 'hang' = 'forward';
  readonly #server = createServer({ allowHalfOpen: true });
  readonly #sockets = new Set<Socket>();

  /** Returns `targetUrl` with the proxy's address. */
  async start(targetUrl: string, defaultPort: number): Promise<URL> {
    const url = new URL(targetUrl);
    const target = { host: url.hostname, port: Number(url.port || defaultPort), allowHalfOpen: true };
    this.#server.on('connection', (socket) => {
      this.#track(socket);
      if (this.#mode === 'forward') {
        socket.pipe(this.#track(connect(target)).setNoDelay()).pipe(socket.setNoDelay());
      } else if (this.#mode === 'reset') {
        socket.resetAndDestroy();
      }
    });
    await once(this.#server.listen(0, '127.0.0.1'), 'listening');
    url.host = `127.0.0.1:${getListeningPort(this.#server)}`;
    return url;
  }

  /** Closes the open connections and resets new ones, like a service that has crashed. */
  disconnect(): void {
    this.#mode = 'reset';
    this.#sockets.forEach((socket) => socket.destroy());
  }

  /** Stops forwarding without closing anything, like a host that has lost power. */
  hang(): void {
    this.#mode = 'hang';
    this.#sockets.forEach((socket) => socket.unpipe());
  }

  /** Forwards new connections. Those that hang never recover. */
  resume(): void {
    this.#mode = 'forward';
  }

  async stop(): Promise<void> {
    this.disconnect();
    await once(this.#server.close(), 'close');
  }

  #track(socket: Socket): Socket {
    this.#sockets.add(socket);
    socket.on('close', () => this.#sockets.delete(socket));
    socket.on('error', () => socket.destroy());
    return socket;
  }
}
