import type { BrowserContext } from '@playwright/test';
import { LOCAL } from '../../../dev/addresses';
import { createEdition } from '../../../src/domain/catalogue/edition';
import { FIXTURE } from './catalogue';
import { SHARED_VISUAL_AND_VOICE_IDS, replaceMediaId } from './media';

/** Shows a browser the fixture on top of `npm run dev`, whose own catalogue stays as it is. */
export async function attachToDevStack(context: BrowserContext) {
  await context.route(`${LOCAL.api}/catalogue*`, (route, request) =>
    route.fulfill({ json: createEdition(FIXTURE, new URL(request.url()).searchParams.get('language')) }),
  );
  await context.route(`${LOCAL.standIns}/media/*`, (route, request) =>
    route.continue({ url: replaceMediaId(request.url(), SHARED_VISUAL_AND_VOICE_IDS) }),
  );
  // Metro would reload the page whenever a file is saved.
  await context.routeWebSocket('**', () => {});
}
