import { BufferSource, EncodedPacketSink, Input, MP4 } from 'mediabunny';
import { beforeAll, describe, expect, it } from 'vitest';
import { computeTimeline } from '../../content/timeline';
import { BIT_RATES } from '../../dev/media/bitRates';
import { createPerformance } from '../../dev/media/dancer/perform';
import { computeClipFraming, sampleShots } from '../../dev/media/drawing/framing';
import { createPicture, restoreBackdrop } from '../../dev/media/drawing/raster/picture';
import { renderClip } from '../../dev/media/film/clip';
import { selectFrames } from '../../dev/media/film/frameSelection';
import { updatePlanes } from '../../dev/media/film/yuv';
import { tenduEntry } from '../support/dancing';
import { measureSsim } from '../support/measureSsim';

const entry = tenduEntry({ repeats: 3 });
const performance = createPerformance(entry);
const phrase = performance.passages.find(({ frames, repeats }) => frames === 96 && repeats === 3);
const framing = computeClipFraming(sampleShots(performance), performance.scenery);

describe('a clip', () => {
  const { durationSec, sides } = computeTimeline(entry);
  const packets = [];
  let bytes, track;

  beforeAll(async () => {
    bytes = Buffer.from(await renderClip(performance));
    track = await new Input({ source: new BufferSource(bytes), formats: [MP4] }).getPrimaryVideoTrack();
    for await (const packet of new EncodedPacketSink(track).packets()) packets.push(packet);
  });

  it('is limited-range H.264 High 3.1 at the size of its framing', async () => {
    expect(await track.getDecoderConfig()).toMatchObject({
      codec: 'avc1.64001f',
      codedWidth: framing.width,
      codedHeight: framing.height,
      colorSpace: { matrix: 'bt709', fullRange: false },
    });
  });

  it('has its index ahead of its frames', () => {
    expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
  });

  it('has 24 frames in each second of its exercise', () => {
    const frameIndices = packets.map(({ timestamp }) => Math.round(timestamp * 24)).sort((a, b) => a - b);
    expect(frameIndices).toEqual([...Array(durationSec * 24).keys()]);
  });

  it('has a key frame at least every 60 frames', () => {
    expect(packets.map(({ type }) => type[0]).join('')).toMatch(/^(kd{0,59})+$/);
  });

  it('has the same packets for each repeat of the phrase', () => {
    const getPhraseBytes = (fromSec) =>
      Buffer.concat(packets.slice(fromSec * 24, (fromSec + 4) * 24).map(({ data }) => data));
    expect(getPhraseBytes(sides[0].fromSec + 8).equals(getPhraseBytes(sides[0].fromSec))).toBe(true);
  });

  it('decodes to the drawn frames with an SSIM of at least 0.985', () => {
    const ssims = measureSsim(bytes, performance, 71);
    expect(ssims.reduce((lowest, ssim) => Math.min(lowest, ssim))).toBeGreaterThan(0.985);
  });
});

describe('a clip that repeats one second of fast movement', () => {
  const DURATION_SEC = 61;
  let bytes;

  beforeAll(async () => {
    const fastPhrase = { frames: 24, repeats: DURATION_SEC, frameAt: (index) => phrase.frameAt(4 * index) };
    bytes = await renderClip({ ...performance, passages: [fastPhrase] });
  });

  it('has every repeat', async () => {
    expect(await new Input({ source: new BufferSource(bytes), formats: [MP4] }).computeDuration()).toBeCloseTo(
      DURATION_SEC,
    );
  });

  it('keeps a minute of class under 2 MB', () => {
    const audioBytesPerSec = ((BIT_RATES.voice + BIT_RATES.piano) * 1000) / 8;
    expect(60 * (bytes.length / DURATION_SEC + audioBytesPerSec)).toBeLessThanOrEqual(2_000_000);
  });
});

describe('the conversion to YUV', () => {
  it.each([
    ['black', 0xff000000, [16, 128, 128]],
    ['white', 0xffffffff, [235, 128, 128]],
    ['red', 0xff0000ff, [63, 102, 240]],
    ['green', 0xff00ff00, [173, 42, 26]],
    ['blue', 0xffff0000, [32, 240, 118]],
  ])('follows BT.709 for %s', (_, colour, expected) => {
    const picture = createPicture({ width: 2, height: 2 });
    const planes = new Uint8Array(6);
    restoreBackdrop(new Int32Array(4).fill(colour), picture);
    updatePlanes(planes, picture);
    expect([...planes.slice(3)]).toEqual(expected);
  });
});

describe('frame selection', () => {
  const listDrawnIndices = (passage) =>
    [...selectFrames(passage, framing)].flatMap((frame, index) => (frame ? index : []));

  it('draws every frame of a movement', () => {
    expect(listDrawnIndices(phrase).filter((index) => index >= 6 && index < 18)).toHaveLength(12);
  });

  it('draws every fourth frame of a breath', () => {
    expect(listDrawnIndices(performance.passages[0]).slice(0, 4)).toEqual([0, 4, 8, 12]);
  });
});
