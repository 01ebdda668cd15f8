import type { BrowserContext } from '@playwright/test';
import { LOCAL } from '../../../dev/addresses';
import { createEdition } from '../../../src/domain/catalogue/edition';
import { signDevMediaToken } from '../../support/mediaToken';
import { FIXTURE } from './catalogue';
import { SHARED_VISUAL_AND_VOICE_IDS, replaceMediaId } from './media';

/** Shows a browser the fixture on top of `npm run dev`, whose own catalogue stays as it is. */
export async function attachToDevStack(context: BrowserContext) {
  await context.route(`${LOCAL.api}/catalogue*`, (route, request) =>
    route.fulfill({ json: createEdition(FIXTURE, new URL(request.url()).searchParams.get('language')) }),
  );
  // The host's free files are those of the dev catalogue, which has none of the fixture's piano tracks.
  const token = await signDevMediaToken();
  await context.route(`${LOCAL.standIns}/media/*`, (route, request) => {
    const url = new URL(replaceMediaId(request.url(), SHARED_VISUAL_AND_VOICE_IDS));
    url.searchParams.set('token', token);
    return route.continue({ url: url.href });
  });
  // Metro would reload the page whenever a file is saved.
  await context.routeWebSocket('**', () => {});
}
