import { BufferTarget, EncodedVideoPacketSource, Mp4OutputFormat, Output, type EncodedPacket } from 'mediabunny';
import { BIT_RATES } from '../bitRates';
import { FRAMES_PER_SECOND, type Passage, type Performance } from '../dancer/performance';
import { computeClipFraming, type Framing, sampleShots } from '../drawing/framing';
import { createPainter } from '../drawing/painter';
import type { Size } from '../drawing/raster/pixels';
import { CODEC, encodeFrames, type EncoderInput, type EncoderSettings, KEY_FRAME_INTERVAL } from './encoder';
import { selectFrames } from './frameSelection';
import { COLOUR_SPACE, updatePlanes } from './yuv';

const MAX_BITS_PER_SEC = BIT_RATES.maxVideo * 1000;
/** The margin covers the encoder's rate buffer, so that a long clip without repeats fits at the first attempt. */
const INITIAL_SETTINGS: EncoderSettings = { preset: 'veryfast', crf: 26, maxBitsPerSec: 0.95 * MAX_BITS_PER_SEC };
/** Raising the CRF by this much halves the bit rate. */
const CRF_PER_HALVING = 8;
/** A further attempt aims this far below the limit. */
const RETRY_TARGET_RATIO = 0.94;

/** Renders a silent mp4 with its moov atom first, so that it plays before it is fully loaded. */
export function renderClip(performance: Performance): Promise<Uint8Array> {
  const framing = computeClipFraming(sampleShots(performance), performance.scenery);
  return muxPackets(
    encodePassages(performance.passages.flatMap(groupShortRepeats), framing, INITIAL_SETTINGS),
    framing,
  );
}

/** Each repeat starts with a key frame, so the repeats of a short passage are encoded several at a time. */
function groupShortRepeats(passage: Passage): Passage[] {
  const { frames, repeats, frameAt } = passage;
  const groupSize = Math.min(repeats, Math.floor(KEY_FRAME_INTERVAL / frames));
  if (groupSize < 2) return [passage];
  const group: Passage = {
    frames: frames * groupSize,
    repeats: Math.floor(repeats / groupSize),
    frameAt: (index) => frameAt(index % frames),
  };
  return repeats % groupSize === 0 ? [group] : [group, { ...passage, repeats: repeats % groupSize }];
}

/** The encoder sees a repeated passage only once, so a clip can exceed the limit. It is then encoded again. */
function encodePassages(passages: Passage[], framing: Framing, settings: EncoderSettings): EncodedPacket[] {
  const packets = expandRepeats(encodeFrames(drawFrames(passages, framing), framing, settings), passages);
  const byteCount = packets.reduce((sum, { byteLength }) => sum + byteLength, 0);
  const bitsPerSec = (8 * byteCount * FRAMES_PER_SECOND) / packets.length;
  if (bitsPerSec <= MAX_BITS_PER_SEC) return packets;

  const crf = settings.crf + CRF_PER_HALVING * Math.log2(bitsPerSec / (RETRY_TARGET_RATIO * MAX_BITS_PER_SEC));
  return encodePassages(passages, framing, { ...settings, preset: 'medium', crf });
}

/** Each passage is drawn once and starts with a key frame, so that it can follow any other. */
function* drawFrames(passages: Passage[], framing: Framing): Generator<EncoderInput> {
  const paint = createPainter(framing);
  const planes = Buffer.alloc((framing.width * framing.height * 3) / 2);
  for (const passage of new Set(passages)) {
    let forceKeyFrame = true;
    for (const frame of selectFrames(passage, framing)) {
      if (frame) updatePlanes(planes, paint(frame));
      yield { planes, forceKeyFrame };
      forceKeyFrame = false;
    }
  }
}

/** Expands `packets`, which hold each passage once, to the whole clip. */
function expandRepeats(packets: EncodedPacket[], passages: Passage[]): EncodedPacket[] {
  const startIndices = new Map<Passage, number>();
  let encodedCount = 0;
  for (const passage of new Set(passages)) {
    startIndices.set(passage, encodedCount);
    encodedCount += passage.frames;
  }

  const expanded: EncodedPacket[] = [];
  for (const passage of passages) {
    const startIndex = startIndices.get(passage) ?? 0;
    for (let repeat = 0; repeat < passage.repeats; repeat++) {
      const offsetSec = (expanded.length - startIndex) / FRAMES_PER_SECOND;
      for (const packet of packets.slice(startIndex, startIndex + passage.frames)) {
        expanded.push(packet.clone({ timestamp: packet.timestamp + offsetSec }));
      }
    }
  }
  return expanded;
}

async function muxPackets(packets: EncodedPacket[], { width, height }: Size): Promise<Uint8Array> {
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target: new BufferTarget() });
  const track = new EncodedVideoPacketSource('avc');
  // The frame rate is constant, because Chromium stalls and drops frames where a variable rate rises.
  output.addVideoTrack(track, { frameRate: FRAMES_PER_SECOND });
  await output.start();
  const decoderConfig = { codec: CODEC, codedWidth: width, codedHeight: height, colorSpace: COLOUR_SPACE };
  for (const packet of packets) await track.add(packet, { decoderConfig });
  await output.finalize();
  if (!output.target.buffer) throw new Error('The mp4 muxer produced no output buffer');
  return new Uint8Array(output.target.buffer);
}
