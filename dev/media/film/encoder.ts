import { setTimeout as sleep } from 'node:timers/promises';
import { VideoEncoder, VideoFrame } from '@napi-rs/webcodecs';
import { EncodedPacket } from 'mediabunny';
import { FRAMES_PER_SECOND } from '../dancer/performance';
import type { Size } from '../drawing/raster/pixels';
import { COLOUR_SPACE } from './yuv';

/** H.264, high profile, level 3.1. */
const CODEC = 'avc1.64001f';
const MICROSECONDS_PER_FRAME = 1e6 / FRAMES_PER_SECOND;
/** Enough to keep the encoder's thread busy while the next frame is drawn. */
const MAX_QUEUED_FRAMES = 6;
const POLL_INTERVAL_MS = 4;

export interface EncoderInput {
  /** I420. */
  planes: Uint8Array;
  keyFrame: boolean;
}

/** Returns one packet for each input, in order. No frame refers to a later one, so the run can be cut at any key frame. */
export async function encodeFrames(inputs: Iterable<EncoderInput>, { width, height }: Size) {
  const layout = { codedWidth: width, codedHeight: height, colorSpace: COLOUR_SPACE };
  const decoderConfig: VideoDecoderConfig = { codec: CODEC, ...layout };
  const packets: EncodedPacket[] = [];
  const failure = new AbortController();
  const encoder = new VideoEncoder({
    output: (chunk, metadata) => {
      const bytes = new Uint8Array(chunk.byteLength);
      chunk.copyTo(bytes);
      packets.push(new EncodedPacket(bytes, chunk.type, packets.length / FRAMES_PER_SECOND, 1 / FRAMES_PER_SECOND));
      decoderConfig.description ??= metadata?.decoderConfig?.description;
    },
    error: (error) => failure.abort(error),
  });
  // The encoder's callbacks don't keep Node running, so waiting for one of them alone would end the process.
  const waitForPackets = async (count: number) => {
    while (packets.length < count) {
      failure.signal.throwIfAborted();
      await sleep(POLL_INTERVAL_MS);
    }
  };

  try {
    encoder.configure({
      codec: CODEC,
      width,
      height,
      framerate: FRAMES_PER_SECOND,
      bitrateMode: 'quantizer',
      hardwareAcceleration: 'prefer-software',
      avc: { format: 'avc' },
    });
    let sentCount = 0;
    for (const { planes, keyFrame } of inputs) {
      const frame = new VideoFrame(planes, {
        ...layout,
        format: 'I420',
        timestamp: Math.round(sentCount * MICROSECONDS_PER_FRAME),
      });
      encoder.encode(frame, { keyFrame });
      frame.close();
      sentCount++;
      await waitForPackets(sentCount - MAX_QUEUED_FRAMES);
    }
    // Not flush(), which can deliver the last packets ahead of earlier ones that are still on their way.
    await waitForPackets(sentCount);
  } finally {
    if (encoder.state !== 'closed') encoder.close();
  }
  return { packets, decoderConfig };
}
