import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useFormat } from '../i18n/FormatProvider';
import { useStack } from '../navigation/routes';
import { SENSORS_LOOK } from '../sensors/sensorFacts';
import { LinkRow } from '../ui/LinkRow';
import { SECTIONS, type SectionKey } from './registry';

/** Sensors has screens of its own, and is listed among the sections, ahead of Temperature. */
const ENTRIES = (Object.keys(SECTIONS) as SectionKey[]).flatMap((key): (SectionKey | 'sensors')[] =>
  key === 'temperature' ? ['sensors', key] : [key],
);

export function InfoTab(): ReactNode {
  const { t } = useFormat();
  const stack = useStack();
  return (
    <ScrollView>
      {ENTRIES.map((key) => {
        const { icon, accent } = key === 'sensors' ? SENSORS_LOOK : SECTIONS[key];
        return (
          <LinkRow
            key={key}
            icon={icon}
            tone={accent}
            title={t(`${key}.title`)}
            detail={t(`${key}.summary`)}
            onPress={() =>
              key === 'sensors' ? stack.navigate('Sensors') : stack.navigate('Section', { section: key })
            }
          />
        );
      })}
    </ScrollView>
  );
}
