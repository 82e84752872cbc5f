import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  recipient: string;
  /** The whole message, with quoted-printable line breaks removed. */
  source: string;
}

export interface TestSmtpServer {
  url: string;
  mails: ReceivedMail[];
  stop(): Promise<void>;
  /** Listens again on the same port. */
  restart(): Promise<void>;
}

/** Starts an SMTP server on loopback that refuses recipients named "unknown". */
export async function startSmtpServer(): Promise<TestSmtpServer> {
  const mails: ReceivedMail[] = [];
  let server: SMTPServer;

  async function listen(port: number): Promise<number> {
    server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo: ({ address }, _session, done) =>
        done(address.startsWith('unknown@') ? new Error(`No mailbox ${address}`) : undefined),
      onData(stream, { envelope }, done) {
        text(stream).then((source) => {
          mails.push({
            recipient: envelope.rcptTo[0]?.address ?? '',
            source: source.replaceAll('=\r\n', ''),
          });
          done();
        }, done);
      },
    });
    // A client that is killed resets its connection.
    server.on('error', () => undefined);
    await new Promise<void>((resolve) => server.listen(port, '127.0.0.1', resolve));
    return (server.server.address() as AddressInfo).port;
  }

  const port = await listen(0);
  return {
    url: `smtp://127.0.0.1:${port}`,
    mails,
    stop: () => new Promise((resolve) => server.close(resolve)),
    async restart() {
      await listen(port);
    },
  };
}
