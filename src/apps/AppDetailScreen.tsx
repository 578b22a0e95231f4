import type { ReactNode } from 'react';
import { valueOr } from '../../modules/device/src/reading';
import { useFacts } from '../live/useFacts';
import type { ScreenProps } from '../navigation/routes';
import { Loaded } from '../ui/Loaded';
import { Screen } from '../ui/Screen';
import { AppDetail } from './AppDetail';
import { appFacts } from './appFacts';

export function AppDetailScreen({ route }: ScreenProps<'App'>): ReactNode {
  const { packageName } = route.params;
  const answer = useFacts(appFacts(packageName));
  return (
    <Screen title={valueOr(answer.value, undefined)?.label ?? packageName} accent="pink">
      <Loaded answer={answer}>{(app) => <AppDetail app={app} />}</Loaded>
    </Screen>
  );
}
