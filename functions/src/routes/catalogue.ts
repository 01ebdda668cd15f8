import { Router } from 'express';
import * as v from 'valibot';
import { LanguageSchema } from '../../../src/domain/language';
import type { Backend } from '../backend';
import { createEditionCache } from '../catalogue/editions';
import { readInput } from '../http/input';
import { sendPacked } from '../http/packed';

const QuerySchema = v.object({ language: v.optional(LanguageSchema, 'en') });

export function createCatalogueRouter({ db }: Backend) {
  const cache = createEditionCache(db);
  return Router()
    .get('/catalogue', async (request, response) => {
      sendPacked(request, response, await cache.getEdition(readInput(QuerySchema, request.query).language));
    })
    .get('/free-media', async (request, response) => {
      sendPacked(request, response, await cache.getFreeMedia());
    });
}
