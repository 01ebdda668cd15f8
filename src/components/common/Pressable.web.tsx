import { Pressable as BasePressable, type PressableProps } from 'react-native';

/** react-native-web activates only buttons with Space, although it is also the key for radios, checkboxes and switches. */
export function Pressable(props: PressableProps & { onPress: () => void }) {
  function onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) props.onPress();
  }
  const isCheckable = props['aria-checked'] !== undefined && !props.disabled;
  return <BasePressable {...(isCheckable && { onKeyDown })} {...props} />;
}
