import type Bell from 'lucide-react-native/icons/bell'

/** Any icon from `lucide-react-native/icons/…`. */
export type Glyph = typeof Bell
