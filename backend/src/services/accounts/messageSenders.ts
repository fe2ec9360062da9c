export interface MailSender {
  sendMail(message: { to: string; subject: string; text: string }): Promise<void>;
}

export interface SmsSender {
  sendSms(message: { to: string; text: string }): Promise<void>;
}
