import { BufferTarget, EncodedVideoPacketSource, Mp4OutputFormat, Output, type EncodedPacket } from 'mediabunny';
import { FRAMES_PER_SECOND, type Passage, type Performance } from '../dancer/performance';
import { framingOf } from '../drawing/framing';
import { createPainter } from '../drawing/painter';
import { encodeFrames, type EncoderInput } from './encoder';
import { selectFrames, type SelectedFrame } from './frameSelection';

export const CLIP_SIZE = { width: 704, height: 880 };
/** The most frames that a player decodes to complete a seek. */
const KEY_FRAME_INTERVAL = 2 * FRAMES_PER_SECOND;

type FramesByPassage = Map<Passage, SelectedFrame[]>;

/** Renders a silent, variable-frame-rate mp4 with its moov atom first, so that it plays before it is fully loaded. */
export async function renderClip(performance: Performance): Promise<Uint8Array> {
  const framesByPassage = new Map(
    [...new Set(performance.passages)].map((passage) => [passage, selectFrames(passage)]),
  );
  const { packets, decoderConfig } = await encodeFrames(drawFrames(performance, framesByPassage), CLIP_SIZE);

  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target: new BufferTarget() });
  const track = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(track, { frameRate: FRAMES_PER_SECOND });
  await output.start();
  for (const packet of sequencePackets(packets, performance.passages, framesByPassage)) {
    await track.add(packet, { decoderConfig });
  }
  await output.finalize();
  if (!output.target.buffer) throw new Error('The mp4 muxer produced no output buffer');
  return new Uint8Array(output.target.buffer);
}

/** Each passage is drawn once and starts with a key frame, so that it can follow any other. */
function* drawFrames(performance: Performance, framesByPassage: FramesByPassage): Generator<EncoderInput> {
  const paint = createPainter(framingOf(performance, CLIP_SIZE));
  for (const [{ frameAt }, frames] of framesByPassage) {
    for (const [offset, { index }] of frames.entries()) {
      yield { picture: paint(frameAt(index)), keyFrame: offset % KEY_FRAME_INTERVAL === 0 };
    }
  }
}

/** Expands `packets`, which are in drawing order, to playback order with repeats and timestamps. */
function* sequencePackets(packets: EncodedPacket[], passages: Passage[], framesByPassage: FramesByPassage) {
  const packetByFrame = new Map([...framesByPassage.values()].flat().map((frame, index) => [frame, packets[index]]));
  const playedPassages = passages.flatMap((passage) => Array.from({ length: passage.repeats }, () => passage));
  let elapsedIntervals = 0;
  for (const frame of playedPassages.flatMap((passage) => framesByPassage.get(passage) ?? [])) {
    const packet = packetByFrame.get(frame);
    if (!packet) throw new Error(`The encoder produced no packet for frame index ${frame.index}`);
    yield packet.clone({
      timestamp: elapsedIntervals / FRAMES_PER_SECOND,
      duration: frame.intervalCount / FRAMES_PER_SECOND,
    });
    elapsedIntervals += frame.intervalCount;
  }
}
