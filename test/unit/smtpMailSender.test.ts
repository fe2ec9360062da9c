import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { createSmtpMailSender } from '../../backend/adapters/smtpMailSender';

test('the production mail sender delivers through an SMTP server', async () => {
  const deliveries = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, acknowledge) {
      deliveries.push({ recipient: session.envelope.rcptTo[0].address, content: await text(stream) });
      acknowledge();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  onTestFinished(() => smtpServer.close());
  await once(listener, 'listening');

  const sender = createSmtpMailSender(
    `smtp://127.0.0.1:${listener.address().port}`,
    'Quipstash <hello@example.com>',
  );
  await sender.sendMail({ to: 'me@example.com', subject: '123456 is your Quipstash code', text: 'Body' });

  expect(deliveries).toEqual([
    {
      recipient: 'me@example.com',
      content: expect.stringContaining('Subject: 123456 is your Quipstash code'),
    },
  ]);
});
