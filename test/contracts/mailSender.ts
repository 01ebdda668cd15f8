import type { Mail, MailSender } from '../../functions/src/ports';
import type { Contract } from './contract';

interface MailFixture {
  sender: MailSender;
  readInbox: (address: string) => Promise<Mail[]>;
  disconnectServer: () => Promise<unknown>;
}

const MAIL = { to: 'learner@example.com', subject: 'Аккаунт удалён', text: 'Eén regel.\n<b>Вторая</b> строка.' };

export const MAIL_CONTRACT: Contract<MailFixture> = {
  async 'the recipient gets the subject and text unchanged'({ sender, readInbox }, expect) {
    await sender.send(MAIL);

    expect(await readInbox(MAIL.to)).toEqual([MAIL]);
  },

  async 'send rejects when the mail server is unreachable'({ sender, disconnectServer }, expect) {
    await disconnectServer();

    await expect(sender.send(MAIL)).rejects.toThrow();
  },
};
