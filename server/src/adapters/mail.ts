import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import { newId } from '../db/ids';
import { SECOND } from './clock';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function createMailer(config: Config): Mailer {
  const host = new URL(config.PUBLIC_URL ?? 'http://localhost').hostname;
  const from = { name: 'Textile Network', address: config.MAIL_FROM ?? config.CONTACT_EMAIL ?? `no-reply@${host}` };

  if (config.SMTP_URL) {
    const patience = 8 * SECOND;
    const smtp = createTransport({
      url: config.SMTP_URL,
      connectionTimeout: patience,
      greetingTimeout: patience,
      socketTimeout: patience,
    });
    return { send: async (mail) => void (await smtp.sendMail({ ...mail, from })) };
  }

  const folder = path.join(config.DATA_DIR, 'mail');
  const composer = createTransport({ streamTransport: true, buffer: true });
  return {
    async send(mail) {
      const { message } = await composer.sendMail({ ...mail, from });
      const file = path.join(folder, newId());
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await writeFile(file, message);
      await rename(file, `${file}.eml`);
      // Standard error, since the log goes to standard output and must hold no codes.
      process.stderr.write(`Mail to ${mail.to}: ${mail.subject}\n`);
    },
  };
}
