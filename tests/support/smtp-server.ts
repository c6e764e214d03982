import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts a real SMTP server on a loopback port, which keeps every message. */
export async function startSmtpServer() {
  const unreadMessages = [];
  const emitter = new EventEmitter();
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onData(stream, session, callback) {
      simpleParser(stream).then(({ from, subject, text }) => {
        unreadMessages.push({ to: session.envelope.rcptTo[0].address, from: from.text, subject, text });
        emitter.emit('message');
        callback();
      }, callback);
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    /** Resolves with the oldest unread message to `email` whose subject matches, and waits if there is none. */
    async readMessage(email: string, subjectPattern: RegExp) {
      const findIndex = () =>
        unreadMessages.findIndex(({ to, subject }) => to === email && subjectPattern.test(subject));
      while (findIndex() === -1) await once(emitter, 'message');
      return unreadMessages.splice(findIndex(), 1)[0];
    },
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
