import { loadImage } from '@napi-rs/canvas';
import { BufferSource, EncodedPacketSink, Input, MP4 } from 'mediabunny';
import { beforeAll, describe, expect, it } from 'vitest';
import { computeTimeline } from '../../content/timeline';
import { perform } from '../../dev/media/dancer/perform';
import { createPicture, restoreBackdrop } from '../../dev/media/drawing/raster/picture';
import { selectFrames } from '../../dev/media/film/frameSelection';
import { renderCover, renderPoster } from '../../dev/media/film/pictures';
import { renderVideo } from '../../dev/media/film/video';
import { updatePlanes } from '../../dev/media/film/yuv';
import { tenduEntry } from '../support/dancing';

const entry = tenduEntry({ repeats: 3 });

describe('a clip', () => {
  const packets = [];
  let bytes, track;

  beforeAll(async () => {
    bytes = Buffer.from(await renderVideo(entry));
    track = await new Input({ source: new BufferSource(bytes), formats: [MP4] }).getPrimaryVideoTrack();
    for await (const packet of new EncodedPacketSink(track).packets()) packets.push(packet);
  });

  it('is limited-range H.264 with its index ahead of its frames', async () => {
    expect(await track.getDecoderConfig()).toMatchObject({
      codec: expect.stringMatching(/^avc1/),
      codedWidth: 704,
      codedHeight: 880,
      colorSpace: { matrix: 'bt709', fullRange: false },
    });
    expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
  });

  const getPackets = (fromSec, toSec) => packets.filter(({ timestamp }) => timestamp >= fromSec && timestamp < toSec);
  const { durationSec, sides } = computeTimeline(entry);
  const startSec = sides[0].fromSec;

  it('lasts as long as its exercise', async () => {
    expect(await track.computeDuration()).toBeCloseTo(durationSec);
  });

  it('has a constant 24 frames a second', () => {
    expect(packets.map(({ duration }) => Math.round(1 / duration))).toEqual(Array(durationSec * 24).fill(24));
  });

  it('has a key frame at least every 48 frames', () => {
    expect(packets.map(({ type }) => type[0]).join('')).toMatch(/^(kd{0,47})+$/);
  });

  it('plays the same frames for each repeat of the phrase', () => {
    const getPhraseBytes = (fromSec) => Buffer.concat(getPackets(fromSec, fromSec + 4).map(({ data }) => data));
    expect(getPhraseBytes(startSec + 8).equals(getPhraseBytes(startSec))).toBe(true);
  });

  it.each([
    ['black', 0xff000000, [16, 128, 128]],
    ['white', 0xffffffff, [235, 128, 128]],
    ['red', 0xff0000ff, [63, 102, 240]],
    ['green', 0xff00ff00, [173, 42, 26]],
    ['blue', 0xffff0000, [32, 240, 118]],
  ])('holds %s as BT.709 does', (_, colour, expected) => {
    const picture = createPicture({ width: 2, height: 2 });
    const planes = new Uint8Array(6);
    restoreBackdrop(new Int32Array(4).fill(colour), picture);
    updatePlanes(planes, picture);
    expect([...planes.slice(3)]).toEqual(expected);
  });
});

describe('frame selection', () => {
  const { passages } = perform(entry);

  it('draws every frame of a movement', () => {
    const phrase = passages.find(({ frames, repeats }) => frames === 96 && repeats === 3);
    expect([...selectFrames(phrase)].filter((index) => index >= 6 && index < 18)).toHaveLength(12);
  });

  it('draws every fourth frame of a breath', () => {
    expect([...selectFrames(passages[0])].slice(0, 4)).toEqual([0, 4, 8, 12]);
  });
});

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
