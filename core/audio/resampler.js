import { computeTaps, getSincTable, PHASE_COUNT, TAP_COUNT } from './sincTable.js';

/** The input frames that must exist on each side of every position that is read. */
export const GUARD_FRAMES = TAP_COUNT / 2 + 1;

/** Near a step of 1 the phase barely moves, so one set of taps serves until it is off by this many frames. */
const MAX_PHASE_ERROR = 1 / 800;
const MAX_HOLD_FRAMES = 8;

/**
 * Fills the stereo Float32Array `output` from the stereo Int16Array `input`, reading from the fractional frame
 * `position` and advancing `step` input frames for each output frame. `cutoff` is a share of the input's Nyquist rate.
 *
 * The loop is unrolled, with the taps (c) and both delay lines (l, r) in locals, because Hermes interprets it four
 * times faster than one over arrays. Each unary plus tells its compiler that the value is a number.
 */
// prettier-ignore
export function resample({ input, position, step, cutoff, output }) {
  const table = getSincTable(cutoff);
  const holdFrames = Math.max(1, Math.min(MAX_HOLD_FRAMES, Math.floor(MAX_PHASE_ERROR / Math.abs(step - 1)))) | 0;
  const centerPosition = +position + ((step - 1) * (holdFrames - 1)) / 2;
  const sampleStep = step / 2;
  const phaseCount = +PHASE_COUNT;
  const sampleCount = +output.length;
  let c0 = 0, c1 = 0, c2 = 0, c3 = 0, c4 = 0, c5 = 0, c6 = 0, c7 = 0, c8 = 0, c9 = 0, c10 = 0, c11 = 0,
    c12 = 0, c13 = 0, c14 = 0, c15 = 0, c16 = 0, c17 = 0, c18 = 0, c19 = 0, c20 = 0, c21 = 0, c22 = 0, c23 = 0;
  let l0 = 0, l1 = 0, l2 = 0, l3 = 0, l4 = 0, l5 = 0, l6 = 0, l7 = 0, l8 = 0, l9 = 0, l10 = 0, l11 = 0,
    l12 = 0, l13 = 0, l14 = 0, l15 = 0, l16 = 0, l17 = 0, l18 = 0, l19 = 0, l20 = 0, l21 = 0, l22 = 0, l23 = 0;
  let r0 = 0, r1 = 0, r2 = 0, r3 = 0, r4 = 0, r5 = 0, r6 = 0, r7 = 0, r8 = 0, r9 = 0, r10 = 0, r11 = 0,
    r12 = 0, r13 = 0, r14 = 0, r15 = 0, r16 = 0, r17 = 0, r18 = 0, r19 = 0, r20 = 0, r21 = 0, r22 = 0, r23 = 0;
  let inputIndex = 2 * (centerPosition | 0) - 22;
  let lastInputIndex = 0;
  let reloadIndex = 0;

  for (let outputIndex = 0; outputIndex < sampleCount; outputIndex += 2) {
    if (outputIndex >= reloadIndex) {
      const exactFrame = centerPosition + sampleStep * outputIndex;
      const wholeFrame = exactFrame | 0;
      const phase = ((exactFrame - wholeFrame) * phaseCount + 0.5) | 0;
      const taps = table[phase] || (table[phase] = computeTaps(phase, cutoff));
      c0 = +taps[0]; c1 = +taps[1]; c2 = +taps[2]; c3 = +taps[3]; c4 = +taps[4]; c5 = +taps[5];
      c6 = +taps[6]; c7 = +taps[7]; c8 = +taps[8]; c9 = +taps[9]; c10 = +taps[10]; c11 = +taps[11];
      c12 = +taps[12]; c13 = +taps[13]; c14 = +taps[14]; c15 = +taps[15]; c16 = +taps[16]; c17 = +taps[17];
      c18 = +taps[18]; c19 = +taps[19]; c20 = +taps[20]; c21 = +taps[21]; c22 = +taps[22]; c23 = +taps[23];
      lastInputIndex = 2 * wholeFrame + 24;
      reloadIndex = outputIndex + 2 * holdFrames;
    }
    for (; inputIndex <= lastInputIndex; inputIndex += 2) {
      l0 = l1; l1 = l2; l2 = l3; l3 = l4; l4 = l5; l5 = l6; l6 = l7; l7 = l8;
      l8 = l9; l9 = l10; l10 = l11; l11 = l12; l12 = l13; l13 = l14; l14 = l15; l15 = l16;
      l16 = l17; l17 = l18; l18 = l19; l19 = l20; l20 = l21; l21 = l22; l22 = l23; l23 = +input[inputIndex];
      r0 = r1; r1 = r2; r2 = r3; r3 = r4; r4 = r5; r5 = r6; r6 = r7; r7 = r8;
      r8 = r9; r9 = r10; r10 = r11; r11 = r12; r12 = r13; r13 = r14; r14 = r15; r15 = r16;
      r16 = r17; r17 = r18; r18 = r19; r19 = r20; r20 = r21; r21 = r22; r22 = r23; r23 = +input[inputIndex + 1];
    }
    lastInputIndex += 2;
    output[outputIndex] =
      c0 * l0 + c1 * l1 + c2 * l2 + c3 * l3 + c4 * l4 + c5 * l5 + c6 * l6 + c7 * l7 +
      c8 * l8 + c9 * l9 + c10 * l10 + c11 * l11 + c12 * l12 + c13 * l13 + c14 * l14 + c15 * l15 +
      c16 * l16 + c17 * l17 + c18 * l18 + c19 * l19 + c20 * l20 + c21 * l21 + c22 * l22 + c23 * l23;
    output[outputIndex + 1] =
      c0 * r0 + c1 * r1 + c2 * r2 + c3 * r3 + c4 * r4 + c5 * r5 + c6 * r6 + c7 * r7 +
      c8 * r8 + c9 * r9 + c10 * r10 + c11 * r11 + c12 * r12 + c13 * r13 + c14 * r14 + c15 * r15 +
      c16 * r16 + c17 * r17 + c18 * r18 + c19 * r19 + c20 * r20 + c21 * r21 + c22 * r22 + c23 * r23;
  }
}
