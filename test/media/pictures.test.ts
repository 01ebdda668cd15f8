import { loadImage } from '@napi-rs/canvas';
import { describe, expect, it } from 'vitest';
import { renderCover, renderPoster } from '../../dev/media/film/pictures';
import { tenduEntry } from '../support/dancing';

const entry = tenduEntry();

describe('a picture', () => {
  async function formatOf(bytes) {
    const { width, height } = await loadImage(bytes);
    return [Buffer.from(bytes).toString('ascii', 8, 12), width, height];
  }

  it('is a square WebP for an exercise', async () => {
    expect(await formatOf(await renderPoster(entry))).toEqual(['WEBP', 480, 480]);
  });

  it('is a 3:2 WebP for a programme', async () => {
    const coverStyle = { dancerId: 'young', room: 'studio', palette: 'day' };
    expect(await formatOf(await renderCover(entry, coverStyle))).toEqual(['WEBP', 1080, 720]);
  });
});
