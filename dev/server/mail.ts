import { Router } from 'express';
import * as v from 'valibot';

const MailSchema = v.object({ to: v.string(), subject: v.string(), text: v.string() });

/** Keeps what the functions send, for the control page and the tests to read. */
export function mailRouter(): Router {
  const sent: v.InferOutput<typeof MailSchema>[] = [];
  return Router()
    .post('/', (request, response) => {
      sent.push(v.parse(MailSchema, request.body));
      response.sendStatus(204);
    })
    .get('/', ({ query }, response) => {
      response.json(sent.filter(({ to }) => !query.to || to === query.to));
    });
}
