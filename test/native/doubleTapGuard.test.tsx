import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import { DoubleTapGuard } from '../../src/components/common/DoubleTapGuard';
import { BLOCK_DURATION_MS, DOUBLE_TAP_SLOP } from '../../src/components/common/tapBlocker';

const FIRST_TAP = { pageX: 200, pageY: 700 };
const FRAME_MS = 16;

const createGuard = (transitionKey) => <DoubleTapGuard transitionKey={transitionKey}>{null}</DoubleTapGuard>;

/** Starts a touch, and returns whether the guard takes it from the views below. */
const isTouchCaptured = (nativeEvent) => screen.root.props.onStartShouldSetResponderCapture({ nativeEvent });

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

jest.useFakeTimers();

beforeEach(() => {
  render(createGuard('first'));
  // Expires the block that unmounting the previous test's guard started.
  advanceTime(FRAME_MS + BLOCK_DURATION_MS);
  isTouchCaptured(FIRST_TAP);
});

test('captures a second tap nearby after a transition', () => {
  screen.rerender(createGuard('second'));
  expect(isTouchCaptured({ pageX: 210, pageY: 690 })).toBe(true);
});

test('captures a second tap after the guard that got the first one unmounts', () => {
  screen.unmount();
  render(createGuard('first'));
  expect(isTouchCaptured(FIRST_TAP)).toBe(true);
});

test('passes repeated taps when there is no transition', () => {
  expect(isTouchCaptured(FIRST_TAP)).toBe(false);
});

test('passes a tap elsewhere immediately after a transition', () => {
  screen.rerender(createGuard('second'));
  expect(isTouchCaptured({ ...FIRST_TAP, pageY: FIRST_TAP.pageY - DOUBLE_TAP_SLOP - 1 })).toBe(false);
});

test('passes a tap at the same point once the block has expired', () => {
  screen.rerender(createGuard('second'));
  advanceTime(FRAME_MS + BLOCK_DURATION_MS);
  expect(isTouchCaptured(FIRST_TAP)).toBe(false);
});

test('does not extend the block for a transition without a new tap', () => {
  screen.rerender(createGuard('second'));
  advanceTime(BLOCK_DURATION_MS - 1);
  screen.rerender(createGuard('third'));
  advanceTime(FRAME_MS + 1);
  expect(isTouchCaptured(FIRST_TAP)).toBe(false);
});
