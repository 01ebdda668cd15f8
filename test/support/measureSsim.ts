import { Decoder, Demuxer } from 'node-av/api';
import { computeClipFraming, sampleShots } from '../../dev/media/drawing/framing';
import { createPainter } from '../../dev/media/drawing/painter';
import { updatePlanes } from '../../dev/media/film/yuv';

const WINDOW_SIZE = 8;
const WINDOW_STEP = 4;
const MEAN_STABILIZER = (0.01 * 255) ** 2;
const VARIANCE_STABILIZER = (0.03 * 255) ** 2;

/** Returns the luma SSIM of every `frameInterval`th frame of the mp4 in `bytes` against that frame of `performance`. */
export function measureSsim(bytes, performance, frameInterval) {
  const framing = computeClipFraming(sampleShots(performance), performance.scenery);
  const paint = createPainter(framing);
  const expectedPlanes = new Uint8Array(framing.width * framing.height * 1.5);
  const frameGetters = performance.passages.flatMap(({ frames, repeats, frameAt }) =>
    Array.from({ length: frames * repeats }, (_, index) => () => frameAt(index % frames)),
  );

  // node-av's asynchronous demuxer needs Node 22.
  using demuxer = Demuxer.openSync(Buffer.from(bytes));
  using decoder = Decoder.createSync(demuxer.video());
  const values = [];
  let frameIndex = 0;
  for (using frame of decoder.framesSync(demuxer.packetsSync())) {
    if (frame && frameIndex % frameInterval === 0) {
      updatePlanes(expectedPlanes, paint(frameGetters[frameIndex]()));
      values.push(computePlaneSsim(frame.toBuffer(), expectedPlanes, framing));
    }
    frameIndex++;
  }
  return values;
}

/** Wang and others (2004), with the unweighted windows that FFmpeg's `ssim` filter uses. */
function computePlaneSsim(first, second, { width, height }) {
  let [sum, windowCount] = [0, 0];
  for (let top = 0; top + WINDOW_SIZE <= height; top += WINDOW_STEP) {
    for (let left = 0; left + WINDOW_SIZE <= width; left += WINDOW_STEP, windowCount++) {
      sum += computeWindowSsim(first, second, top * width + left, width);
    }
  }
  return sum / windowCount;
}

function computeWindowSsim(first, second, offset, stride) {
  let [firstSum, secondSum, squareSum, productSum] = [0, 0, 0, 0];
  for (let row = 0; row < WINDOW_SIZE; row++) {
    for (let column = 0; column < WINDOW_SIZE; column++) {
      const index = offset + row * stride + column;
      firstSum += first[index];
      secondSum += second[index];
      squareSum += first[index] * first[index] + second[index] * second[index];
      productSum += first[index] * second[index];
    }
  }
  const pixelCount = WINDOW_SIZE * WINDOW_SIZE;
  const meanProduct = (firstSum * secondSum) / (pixelCount * pixelCount);
  const meanSquares = (firstSum * firstSum + secondSum * secondSum) / (pixelCount * pixelCount);
  const covariance = productSum / pixelCount - meanProduct;
  const variances = squareSum / pixelCount - meanSquares;
  return (
    ((2 * meanProduct + MEAN_STABILIZER) * (2 * covariance + VARIANCE_STABILIZER)) /
    ((meanSquares + MEAN_STABILIZER) * (variances + VARIANCE_STABILIZER))
  );
}
