import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Glyph, type GlyphName } from './Glyph';
import { themedStyles } from './theme';
import { Words } from './Words';

interface Props {
  icon: GlyphName;
  overline?: string;
  title?: string;
  text: string;
}

/** A page that tells the user what to do with the phone. Children follow the text. */
export function Instruction({ icon, overline, title, text, children }: PropsWithChildren<Props>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <View style={styles.emblem}>
        <Glyph name={icon} size={48} />
      </View>
      {overline !== undefined && (
        <Words look="label" tone="accent">
          {overline}
        </Words>
      )}
      {title !== undefined && (
        <Words look="smallFigure" align="center">
          {title}
        </Words>
      )}
      <Words look="title" align="center">
        {text}
      </Words>
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    alignItems: 'center',
    gap: 14,
    padding: 24,
    paddingTop: 40,
  },
  emblem: { padding: 24, borderRadius: 48, backgroundColor: colors.primaryContainer },
}));
