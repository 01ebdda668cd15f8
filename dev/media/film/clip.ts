import { BufferTarget, EncodedVideoPacketSource, Mp4OutputFormat, Output, type EncodedPacket } from 'mediabunny';
import { FRAMES_PER_SECOND, type Passage, type Performance } from '../dancer/performance';
import { computeClipFraming } from '../drawing/framing';
import { createPainter } from '../drawing/painter';
import type { Size } from '../drawing/raster/pixels';
import { encodeFrames, type EncoderInput } from './encoder';
import { selectFrames } from './frameSelection';
import { updatePlanes } from './yuv';

const MIN_CLIP_SIZE = { width: 512, height: 640 };
const CLIP_SIZES = [{ width: 704, height: 880 }, { width: 576, height: 720 }, MIN_CLIP_SIZE];
/** Bounds the render time, so that an uncached clip arrives before the player gives up on it. */
const MAX_ENCODED_PIXELS = 650_000_000;
/** The most frames that a player decodes to complete a seek. */
const KEY_FRAME_INTERVAL = 2 * FRAMES_PER_SECOND;

/** Renders a silent mp4 with its moov atom first, so that it plays before it is fully loaded. */
export async function renderClip(performance: Performance): Promise<Uint8Array> {
  const size = selectClipSize(performance);
  const { packets, decoderConfig } = await encodeFrames(drawFrames(performance, size), size);
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target: new BufferTarget() });
  const track = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(track, { frameRate: FRAMES_PER_SECOND });
  await output.start();
  // The frame rate is constant, because Chromium stalls and drops frames where a variable rate rises.
  for (const [index, packet] of expandRepeats(packets, performance.passages).entries()) {
    await track.add(packet.clone({ timestamp: index / FRAMES_PER_SECOND }), { decoderConfig });
  }
  await output.finalize();
  if (!output.target.buffer) throw new Error('The mp4 muxer produced no output buffer');
  return new Uint8Array(output.target.buffer);
}

export function selectClipSize({ passages }: Performance): Size {
  const frameCount = [...new Set(passages)].reduce((sum, { frames }) => sum + frames, 0);
  return CLIP_SIZES.find(({ width, height }) => width * height * frameCount <= MAX_ENCODED_PIXELS) ?? MIN_CLIP_SIZE;
}

/** Each passage is drawn once and starts with a key frame, so that it can follow any other. */
function* drawFrames(performance: Performance, size: Size): Generator<EncoderInput> {
  const paint = createPainter(computeClipFraming(performance, size));
  const planes = new Uint8Array((size.width * size.height * 3) / 2);
  for (const passage of new Set(performance.passages)) {
    const drawnIndices = selectFrames(passage);
    for (let index = 0; index < passage.frames; index++) {
      if (drawnIndices.has(index)) updatePlanes(planes, paint(passage.frameAt(index)));
      yield { planes, keyFrame: index % KEY_FRAME_INTERVAL === 0 };
    }
  }
}

/** Expands `packets`, which hold each passage once, to playback order. */
function expandRepeats(packets: EncodedPacket[], passages: Passage[]): EncodedPacket[] {
  const remaining = [...packets];
  const packetsByPassage = new Map(
    [...new Set(passages)].map((passage) => [passage, remaining.splice(0, passage.frames)]),
  );
  return passages.flatMap((passage) =>
    Array.from({ length: passage.repeats }, () => packetsByPassage.get(passage) ?? []).flat(),
  );
}
