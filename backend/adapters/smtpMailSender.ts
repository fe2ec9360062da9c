import type { MailSender } from '../src/services/accounts/messageSenders';

export function createSmtpMailSender(smtpUrl: string, from: string): MailSender {
  return {
    async sendMail(message) {
      const { createTransport } = await import('nodemailer');
      await createTransport(smtpUrl).sendMail({ from, ...message });
    },
  };
}
