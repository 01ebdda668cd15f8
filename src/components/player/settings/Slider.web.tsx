import BaseSlider, { type SliderProps } from '@react-native-community/slider';

const STEPS_BY_KEY: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  End: Infinity,
  Home: -Infinity,
};

/** Adds the keyboard control and ARIA values that the library's web slider lacks. */
export function Slider(props: SliderProps) {
  const { value = 0, minimumValue = 0, maximumValue = 1, step = 1, onValueChange } = props;
  const webProps = {
    focusable: true,
    'aria-valuemin': minimumValue,
    'aria-valuemax': maximumValue,
    'aria-valuenow': value,
    onKeyDown(event: KeyboardEvent) {
      const stepCount = STEPS_BY_KEY[event.key];
      if (stepCount === undefined) return;
      event.preventDefault();
      onValueChange?.(Math.min(maximumValue, Math.max(minimumValue, value + stepCount * step)));
    },
  };
  return <BaseSlider {...props} {...webProps} />;
}
