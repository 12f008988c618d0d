import { once } from 'node:events';
import net, { type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const TRICKLE_BYTES = 2048;

/** A loopback TCP relay in front of the test's server, which counts what the phone sends and can break. */
export class Link {
  url = '';
  bytesSent = 0;
  cuts = 0;
  /** Requests that have begun to carry a file, or a piece of one. */
  filesBegun = 0;
  /** Returns true to cut the link as that request begins. */
  onFile?: (filesBegun: number) => unknown;
  /** Cuts every connection each time that this many more bytes have been sent. */
  cutEvery = Infinity;
  /** Once this many bytes have been sent, a connection that carries a file stands still, but stays open. */
  holdFilesAfter = Infinity;
  /** Slows the connections that carry a file. */
  fileBytesPerSecond = Infinity;
  private readonly sockets = new Set<net.Socket>();
  private readonly relay = net.createServer((phone) => void this.carry(phone).catch(() => phone.destroy()));

  private constructor(private readonly serverPort: number) {}

  static async to(server: { url: string }): Promise<Link> {
    const link = new Link(Number(new URL(server.url).port));
    await once(link.relay.listen(0, '127.0.0.1'), 'listening');
    link.url = `http://127.0.0.1:${(link.relay.address() as AddressInfo).port}`;
    return link;
  }

  cut(): void {
    this.cuts += 1;
    for (const socket of this.sockets) socket.destroy();
  }

  close(): void {
    this.relay.close();
    this.cut();
  }

  private async carry(phone: net.Socket): Promise<void> {
    const server = net.connect(this.serverPort, '127.0.0.1');
    for (const socket of [phone, server]) {
      this.sockets.add(socket);
      socket.on('error', () => phone.destroy()).on('close', () => this.sockets.delete(socket));
    }
    phone.on('close', () => server.destroy());
    server.pipe(phone);

    let carriesFile = false;
    for await (const chunk of phone) {
      if (chunk.toString('latin1', 0, 9) === 'PUT /api/') {
        carriesFile = true;
        this.filesBegun += 1;
        if (this.onFile?.(this.filesBegun)) return this.cut();
      }
      if (carriesFile && this.bytesSent >= this.holdFilesAfter) continue;
      const stretch = Math.floor(this.bytesSent / this.cutEvery);
      this.bytesSent += chunk.length;
      if (Math.floor(this.bytesSent / this.cutEvery) > stretch) return this.cut();
      if (carriesFile && this.fileBytesPerSecond < Infinity) await this.trickle(chunk, server);
      else server.write(chunk);
    }
  }

  private async trickle(chunk: Buffer, server: net.Socket): Promise<void> {
    for (let start = 0; start < chunk.length && !server.destroyed; start += TRICKLE_BYTES) {
      server.write(chunk.subarray(start, start + TRICKLE_BYTES));
      await sleep((1000 * TRICKLE_BYTES) / this.fileBytesPerSecond);
    }
  }
}
