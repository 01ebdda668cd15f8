import type { MailSender } from '../../functions/src/ports';
import { postJson } from './postJson';

/** Mail goes no further than the stand-in server's control page. */
export function createFakeMailSender(standInUrl: string): MailSender {
  return {
    async send(mail) {
      const response = await postJson(`${standInUrl}/mail`, mail);
      if (!response.ok) throw new Error(`The stand-in server refused a mail with ${response.status}`);
    },
  };
}
