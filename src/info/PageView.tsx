import { useState, type ReactNode } from 'react';
import { range } from '../../modules/device/src/lists';
import { useFormat } from '../i18n/FormatProvider';
import { Choice } from '../ui/Choice';
import { Controls } from '../ui/Controls';
import { Figures } from '../ui/Figures';
import { LongList } from '../ui/LongList';
import { Note } from '../ui/Note';
import { renderRow } from '../ui/renderRow';
import { figureOf } from '../ui/rows';
import type { Page, Section } from './section';

export function PageView({
  pages,
  title,
  Chart,
}: {
  pages: Page[];
  title: string;
  Chart: Section['Chart'];
}): ReactNode {
  const format = useFormat();
  const [picked, setPicked] = useState(0);
  const { name, figures, rows, note } = pages[picked] ?? pages[0];
  return (
    <LongList
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={
        <>
          {name !== undefined && (
            <Controls>
              <Choice
                chips
                label={title}
                options={range(pages.length)}
                value={picked}
                nameOf={(index) => pages[index].name ?? ''}
                onChange={setPicked}
              />
            </Controls>
          )}
          {figures && <Figures figures={figures.map((fact) => figureOf(fact, format))} />}
          {Chart && <Chart />}
        </>
      }
      ListFooterComponent={note ? <Note>{note}</Note> : null}
    />
  );
}
