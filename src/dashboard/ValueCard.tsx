import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { isMissing, missing } from '../../modules/device/src/reading';
import type { Answer } from '../live/useLive';
import { Loaded } from '../ui/Loaded';
import { Card, type CardLook } from './Card';

interface Props<T> extends CardLook {
  answer: Answer<T>;
  onPress(): void;
  children(value: T): ReactNode;
}

/** A card that opens its screen. If its value cannot be read or drawn it offers Retry, and the others carry on. */
export function ValueCard<T>({ answer, onPress, children, ...look }: Props<T>): ReactNode {
  const card = (shown: Answer<T>): ReactNode => (
    <Card
      {...look}
      onPress={isMissing(shown.value) && shown.value.missing === 'failed' ? undefined : onPress}
    >
      <Loaded compact answer={shown}>
        {children}
      </Loaded>
    </Card>
  );
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) =>
        card({ value: missing('failed'), retry: resetErrorBoundary })
      }
    >
      {card(answer)}
    </ErrorBoundary>
  );
}
