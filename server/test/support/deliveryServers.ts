import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** A real SMTP server that requires authentication. It stops when the test ends. */
export async function startSmtpServer({ hasSelfSignedTls = false } = {}) {
  const messages = [];
  const server = new SMTPServer({
    disabledCommands: hasSelfSignedTls ? [] : ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth({ username, password }, _session, callback) {
      if (password === 'p@ssword') callback(null, { user: username });
      else callback(new Error('Invalid password'));
    },
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ recipients, source: await readText(stream) });
      callback();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  return { url: `smtp://user:p%40ssword@127.0.0.1:${server.server.address().port}`, messages };
}

/** Records each request and replies with `statusCode`. It stops when the test ends. */
export async function startRecordingServer(statusCode: number) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await readText(request) });
    response.writeHead(statusCode).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}
