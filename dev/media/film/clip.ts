import { BufferTarget, EncodedVideoPacketSource, Mp4OutputFormat, Output, type EncodedPacket } from 'mediabunny';
import { FRAMES_PER_SECOND, type Passage, type Performance } from '../dancer/performance';
import { computeClipFraming, type Framing, sampleShots } from '../drawing/framing';
import { createPainter } from '../drawing/painter';
import { encodeFrames, type EncoderInput } from './encoder';
import { selectFrames } from './frameSelection';
import { updatePlanes } from './yuv';

/** The most frames that a player decodes to complete a seek. */
const KEY_FRAME_INTERVAL = 2 * FRAMES_PER_SECOND;

/** Renders a silent mp4 with its moov atom first, so that it plays before it is fully loaded. */
export async function renderClip(performance: Performance): Promise<Uint8Array> {
  const framing = computeClipFraming(sampleShots(performance), performance.scenery);
  const { packets, decoderConfig } = await encodeFrames(drawFrames(performance, framing), framing);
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

/** Each passage is drawn once and starts with a key frame, so that it can follow any other. */
function* drawFrames(performance: Performance, framing: Framing): Generator<EncoderInput> {
  const paint = createPainter(framing);
  const planes = new Uint8Array((framing.width * framing.height * 3) / 2);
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
