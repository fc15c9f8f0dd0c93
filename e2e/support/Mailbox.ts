import { readFile } from 'node:fs/promises';

export interface Mail {
  to: string;
  subject: string;
  body: string;
}

/** The mail that the stack's SMTP sink has received since it started. */
export class Mailbox {
  constructor(private readonly mailboxPath: string) {}

  /** Every test shares the sink, so `text` should be unique to the test. */
  async findMails(text: string): Promise<Mail[]> {
    const completeLines = (await readFile(this.mailboxPath, 'utf8')).split('\n').slice(0, -1);
    return completeLines.map((line) => JSON.parse(line) as Mail).filter((mail) => mail.body.includes(text));
  }
}
