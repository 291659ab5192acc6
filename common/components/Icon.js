import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../theme.js';

/** A decorative Ionicons glyph; the control around it carries the accessible name. */
export function Icon({ name, size = 20, color = colors.text, style }) {
  return <Ionicons name={name} size={size} color={color} style={style} aria-hidden />;
}

/** Loads the font before the first screen, so that icons do not appear late and shift the layout. */
export function loadIconFont() {
  return Ionicons.loadFont();
}
