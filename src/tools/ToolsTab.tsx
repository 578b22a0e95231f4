import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useFormat } from '../i18n/FormatProvider';
import { useStack } from '../navigation/routes';
import { AdSlot } from '../settings/AdSlot';
import { LinkRow } from '../ui/LinkRow';
import { TOOLS, type ToolKey } from './registry';

export function ToolsTab(): ReactNode {
  const { t } = useFormat();
  const stack = useStack();
  return (
    <ScrollView>
      {(Object.keys(TOOLS) as ToolKey[]).map((tool) => (
        <LinkRow
          key={tool}
          icon={TOOLS[tool].icon}
          tone={TOOLS[tool].accent}
          title={t(`${tool}.title`)}
          detail={t(`${tool}.summary`)}
          onPress={() => stack.navigate('Tool', { tool })}
        />
      ))}
      <AdSlot />
    </ScrollView>
  );
}
