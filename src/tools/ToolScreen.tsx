import type { ReactNode } from 'react';
import { useFormat } from '../i18n/FormatProvider';
import type { ScreenProps } from '../navigation/routes';
import { AccessGate } from '../ui/AccessGate';
import { Screen } from '../ui/Screen';
import { TOOLS, type Tool } from './registry';

export function ToolScreen({ route }: ScreenProps<'Tool'>): ReactNode {
  const { t } = useFormat();
  const { tool } = route.params;
  const { accent, needs, Body }: Tool = TOOLS[tool];
  return (
    <Screen title={t(`${tool}.title`)} accent={accent}>
      {needs ? (
        <AccessGate permission={needs} why={t(`access.why.${needs}`)}>
          <Body />
        </AccessGate>
      ) : (
        <Body />
      )}
    </Screen>
  );
}
