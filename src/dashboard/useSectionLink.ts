import { useFormat } from '../i18n/FormatProvider';
import { SECTIONS, type SectionKey } from '../info/registry';
import { useStack } from '../navigation/routes';
import type { CardLook } from './Card';

/** Gives a card the look of the section that it opens. */
export function useSectionLink(section: SectionKey): CardLook & { onPress(): void } {
  const { t } = useFormat();
  const stack = useStack();
  const { icon, accent } = SECTIONS[section];
  return {
    title: t(`${section}.title`),
    icon,
    accent,
    onPress: () => stack.navigate('Section', { section }),
  };
}
