import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InView } from '../../live/InView';
import { Action, type ActionProps } from '../../ui/Action';
import { Heading } from '../../ui/Heading';
import { themedStyles } from '../../ui/theme';

/** One titled part of the detail screen, under a divider. */
export function Part({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action?: ActionProps }>): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={styles.heading}>
        <Heading>{title}</Heading>
        {action && <Action emphasis="text" {...action} />}
      </View>
      <InView>{children}</InView>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  heading: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: 8,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outlineVariant,
  },
}));
