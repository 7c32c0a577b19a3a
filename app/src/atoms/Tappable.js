import { Pressable, StyleSheet } from 'react-native';
import { ON_WEB } from '../config/environment';

const TOGGLES = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of every control: it has a role, shows a press, and on the web answers the space bar. */
export function Tappable({ role = 'button', label, disabled, onPress, style, ...rest }) {
  function onKeyDown(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress();
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      {...(ON_WEB && TOGGLES.includes(role) && { onKeyDown })}
      {...rest}
      style={({ pressed, hovered }) => [style, hovered && styles.hovered, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ hovered: { filter: 'brightness(0.98)' }, pressed: { opacity: 0.7 } });
