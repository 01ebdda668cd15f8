import { BufferTarget, EncodedVideoPacketSource, Mp4OutputFormat, Output, type EncodedPacket } from 'mediabunny';
import { FRAMES_PER_SECOND, type Passage, type Performance } from '../dancer/performance';
import { framingOf } from '../drawing/framing';
import { createPainter } from '../drawing/painter';
import { encode, type Exposure } from './encoder';

export const CLIP_SIZE = { width: 704, height: 880 };
const KEY_FRAME_EVERY = 2 * FRAMES_PER_SECOND;

/** Each passage is drawn once and opens on a key frame, so that it can follow any other. */
function* exposuresOf(performance: Performance): Generator<Exposure> {
  const paint = createPainter(framingOf(performance, CLIP_SIZE));
  for (const { frames, frameAt } of new Set(performance.passages)) {
    for (let index = 0; index < frames; index++) {
      yield { picture: paint(frameAt(index)), keyFrame: index % KEY_FRAME_EVERY === 0 };
    }
  }
}

function withRepeats(packets: EncodedPacket[], passages: Passage[]) {
  const remaining = [...packets];
  const takes = new Map([...new Set(passages)].map((passage) => [passage, remaining.splice(0, passage.frames)]));
  return passages.flatMap((passage) => Array.from({ length: passage.repeats }, () => takes.get(passage) ?? []).flat());
}

/** A silent mp4 that starts to play before it has all arrived. */
export async function filmClip(performance: Performance): Promise<Uint8Array> {
  const { packets, decoderConfig } = await encode(exposuresOf(performance), CLIP_SIZE);
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target: new BufferTarget() });
  const track = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(track, { frameRate: FRAMES_PER_SECOND });
  await output.start();
  for (const [index, packet] of withRepeats(packets, performance.passages).entries()) {
    await track.add(packet.clone({ timestamp: index / FRAMES_PER_SECOND }), { decoderConfig });
  }
  await output.finalize();
  if (!output.target.buffer) throw new Error('The clip was not written.');
  return new Uint8Array(output.target.buffer);
}
