import type { ReactNode } from 'react';
import { isMissing, valueOr } from '../../modules/device/src/reading';
import { useFormat } from '../i18n/FormatProvider';
import { useFacts } from '../live/useFacts';
import { useLive, type Answer } from '../live/useLive';
import type { ScreenProps } from '../navigation/routes';
import { Loaded } from '../ui/Loaded';
import { rowLines, type Row } from '../ui/rows';
import { Screen } from '../ui/Screen';
import { useShareText } from '../ui/useShareText';
import { PageView } from './PageView';
import { SECTIONS } from './registry';
import type { Page, Section } from './section';

function usePages(section: Section): Answer<Page[]> {
  const { t } = useFormat();
  const facts = useFacts(section.facts);
  const live = useLive(section.live);
  for (const { value, retry } of [...(section.facts ? [facts] : []), ...(section.live ? [live] : [])]) {
    if (value === undefined || isMissing(value)) return { value, retry };
  }
  return { value: [section.pages({ facts: facts.value, live: live.value }, t)].flat(), retry: live.retry };
}

/** Draws, copies and shares any section. */
export function SectionScreen({ route }: ScreenProps<'Section'>): ReactNode {
  const format = useFormat();
  const share = useShareText();
  const key = route.params.section;
  const section: Section = SECTIONS[key];
  const answer = usePages(section);
  const title = format.t(`${key}.title`);
  const ready = valueOr(answer.value, undefined);

  const shareAll = (pages: Page[]): void => {
    const rows = pages.flatMap((page): Row[] =>
      page.name ? [{ heading: page.name }, ...page.rows] : page.rows,
    );
    share(key, title, [...rowLines(rows, format), ...(pages[0].note ? ['', pages[0].note] : [])]);
  };

  return (
    <Screen
      title={title}
      accent={section.accent}
      actions={[
        ready && { icon: 'share-variant', label: format.t('shareAll'), onPress: () => shareAll(ready) },
      ]}
    >
      <Loaded answer={answer}>
        {(pages) => <PageView pages={pages} title={title} Chart={section.Chart} />}
      </Loaded>
    </Screen>
  );
}
