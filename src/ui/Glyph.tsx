import Icons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { useAppTheme, type Tone } from './theme';

export type GlyphName = keyof typeof Icons.glyphMap;

interface Props {
  name: GlyphName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** An icon. It is decoration: the words beside it, or its control's label, carry the meaning. */
export function Glyph({ name, size = 24, tone = 'accent', color }: Props): ReactNode {
  const { tones } = useAppTheme();
  return <Icons name={name} size={size} color={color ?? tones[tone]} aria-hidden />;
}
