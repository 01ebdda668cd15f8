import { expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, Text, View } from 'react-native';
import { ScrollContainer, ScrollIntoView } from '../../src/components/common/ScrollIntoView';

const VIEWPORT = { top: 50, height: 600 };
const INITIAL_OFFSET = 100;

function createMeasurer({ top, height }) {
  return (callback) => callback(0, top, 390, height);
}

/** Lays out a target at `frame`, in window coordinates. Returns the offsets passed to `scrollTo`. */
function layOutTarget(frame) {
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  jest.mocked(ScrollView.prototype.getNativeScrollRef).mockReturnValue({ measureInWindow: createMeasurer(VIEWPORT) });
  jest.mocked(View.prototype.measureInWindow).mockImplementation(createMeasurer(frame));
  render(
    <ScrollContainer>
      <ScrollIntoView>
        <Text>Target</Text>
      </ScrollIntoView>
    </ScrollContainer>,
  );
  fireEvent.scroll(screen.getByText('Target'), { nativeEvent: { contentOffset: { y: INITIAL_OFFSET } } });
  fireEvent(screen.getByText('Target'), 'layout');
  return scrollTo.mock.calls.map(([{ y }]) => y);
}

it('does not scroll to a visible target', () => {
  expect(layOutTarget({ top: 300, height: 100 })).toEqual([]);
});

it('scrolls a target below the viewport into view, with a margin', () => {
  expect(layOutTarget({ top: 650, height: 100 })).toEqual([INITIAL_OFFSET + 124]);
});

it('stops at the top of a target that is taller than the viewport', () => {
  expect(layOutTarget({ top: 650, height: 900 })).toEqual([INITIAL_OFFSET + 600]);
});
