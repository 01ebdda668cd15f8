import { EncodedPacket } from 'mediabunny';
import {
  AV_LOG_ERROR,
  AV_PICTURE_TYPE_I,
  AV_PIX_FMT_YUV420P,
  AVERROR_EAGAIN,
  AVERROR_EOF,
  FF_ENCODER_LIBX264,
} from 'node-av/constants';
import { Codec, CodecContext, FFmpegError, Frame, Log, Packet, Rational } from 'node-av/lib';
import { FRAMES_PER_SECOND } from '../dancer/performance';
import type { Size } from '../drawing/raster/pixels';

/** H.264, high profile, level 3.1. */
export const CODEC = 'avc1.64001f';
/** The most frames that a player decodes to complete a seek. */
export const KEY_FRAME_INTERVAL = 2.5 * FRAMES_PER_SECOND;

const X264_OPTIONS = {
  profile: 'high',
  level: '3.1',
  g: KEY_FRAME_INTERVAL,
  'forced-idr': 1,
  // x264's own threads encode while the caller draws the next frame.
  threads: 2,
  // These four keep a still room and the outlines of a flat-shaded figure clean at a low bit rate.
  'rc-lookahead': FRAMES_PER_SECOND,
  'aq-strength': 0.7,
  deblock: '1:1',
  psy: 0,
  // These three analyses take time and gain nothing with a fixed camera.
  weightp: 0,
  sc_threshold: 0,
  b_strategy: 0,
  colorspace: 'bt709',
  color_primaries: 'bt709',
  color_trc: 'bt709',
  color_range: 'tv',
};
/** The bit rate may exceed `maxBitsPerSec` by this many seconds' worth in total. */
const RATE_BUFFER_SEC = 4;

export interface EncoderInput {
  /** I420, in limited-range BT.709. */
  planes: Buffer;
  forceKeyFrame: boolean;
}

export interface EncoderSettings {
  /** `medium` takes about twice as long, and is sharper at the same bit rate. */
  preset: 'veryfast' | 'medium';
  /** x264's constant rate factor. Lower is sharper. */
  crf: number;
  maxBitsPerSec: number;
}

/**
 * Returns one Annex B packet for each input, in decode order. No frame refers across a key frame, so the packets can be
 * cut at any of them. node-av crashes when two threads of one process load it.
 */
export function encodeFrames(inputs: Iterable<EncoderInput>, size: Size, settings: EncoderSettings): EncodedPacket[] {
  using context = openEncoder(size, settings);
  const packets: EncodedPacket[] = [];
  const { width, height } = size;
  let pts = 0n;
  for (const { planes, forceKeyFrame } of inputs) {
    using frame = Frame.fromVideoBuffer(planes, { width, height, format: AV_PIX_FMT_YUV420P, pts: pts++ });
    if (forceKeyFrame) frame.pictType = AV_PICTURE_TYPE_I;
    packets.push(...encodeFrame(context, frame));
  }
  return [...packets, ...encodeFrame(context, null)];
}

/** node-av's higher-level `Encoder` cannot force a key frame. */
function openEncoder({ width, height }: Size, { preset, crf, maxBitsPerSec }: EncoderSettings): CodecContext {
  Log.setLevel(AV_LOG_ERROR);
  const codec = Codec.findEncoderByName(FF_ENCODER_LIBX264);
  const context = new CodecContext();
  context.allocContext3(codec);
  context.width = width;
  context.height = height;
  context.pixelFormat = AV_PIX_FMT_YUV420P;
  context.framerate = new Rational(FRAMES_PER_SECOND, 1);
  context.timeBase = new Rational(1, FRAMES_PER_SECOND);
  const maxrate = Math.round(maxBitsPerSec);
  const options = { ...X264_OPTIONS, preset, crf, maxrate, bufsize: maxrate * RATE_BUFFER_SEC };
  // Not as a Dictionary, which open2Sync() frees twice.
  for (const [name, value] of Object.entries(options)) {
    FFmpegError.throwIfError(context.setOption(name, value), `Setting the encoder option ${name}`);
  }
  FFmpegError.throwIfError(context.open2Sync(codec), 'Opening the H.264 encoder');
  return context;
}

/** Yields the packets that are complete after `frame`. A null `frame` flushes the encoder. */
function* encodeFrame(context: CodecContext, frame: Frame | null): Generator<EncodedPacket> {
  FFmpegError.throwIfError(context.sendFrameSync(frame), 'Sending a frame to the H.264 encoder');
  using packet = new Packet();
  packet.alloc();
  for (;;) {
    const status = context.receivePacketSync(packet);
    if (status === AVERROR_EAGAIN || status === AVERROR_EOF) return;
    FFmpegError.throwIfError(status, 'Receiving a packet from the H.264 encoder');
    const { data, isKeyframe, pts } = packet;
    const timestamp = Number(pts) / FRAMES_PER_SECOND;
    yield new EncodedPacket(new Uint8Array(data ?? []), isKeyframe ? 'key' : 'delta', timestamp, 1 / FRAMES_PER_SECOND);
  }
}
