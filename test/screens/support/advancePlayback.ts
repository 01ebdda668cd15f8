import { act } from '@testing-library/react-native';
import { flushPromises } from '../../support/fakeDevice';

const STEP_SEC = 5;

/** Advances the phone's clock by `seconds`, in steps short enough for the next exercise to load in between. */
export async function advancePlayback(phone, seconds) {
  for (let remainingSec = seconds; remainingSec > 0; remainingSec -= STEP_SEC) {
    await act(async () => {
      phone.clock.advance(Math.min(remainingSec, STEP_SEC) * 1000);
      await flushPromises();
    });
  }
}
