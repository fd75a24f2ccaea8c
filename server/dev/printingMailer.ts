import type { Mailer } from '../src/adapters/mailer.js';

export const printingMailer: Mailer = {
  async sendMail({ to, subject, text }) {
    console.log(`\nEmail to ${to}\nSubject: ${subject}\n\n${text}\n`);
  },
};
