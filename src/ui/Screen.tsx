import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Accented } from './Accented';
import { Guard } from './Guard';
import { Header, type HeaderProps } from './Header';
import { MAX_CONTENT_WIDTH, themedStyles, type Accent } from './theme';

interface Props extends HeaderProps {
  accent?: Accent;
  /** A bar along the bottom edge, which keeps itself clear of the system's. */
  footer?: ReactNode;
}

/** The frame of every screen: its accent, its header, and a body that is clear of the system's bars. */
export function Screen({ accent, footer, children, ...header }: PropsWithChildren<Props>): ReactNode {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <Accented accent={accent}>
      <View style={styles.screen}>
        <Header {...header} />
        <View
          style={[
            styles.body,
            { paddingBottom: footer ? 0 : bottom, paddingLeft: left, paddingRight: right },
          ]}
        >
          <Guard>{children}</Guard>
        </View>
        {footer}
      </View>
    </Accented>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
}));
