import * as v from 'valibot';
import type { Formatter } from '../../i18n/Formatter';
import { listKind } from '../../store/kinds';
import { dotted } from '../../ui/rows';
import { ENDINGS, type Outcome } from './Recorder';

const Note = v.object({
  fileName: v.string(),
  sensorType: v.number(),
  sensorName: v.string(),
  ending: v.picklist(ENDINGS),
  rows: v.number(),
  lost: v.number(),
});

/** What the app knows about a recording beyond its file. The files decide which recordings exist. */
export type RecordingNote = v.InferOutput<typeof Note>;

export const RECORDING_NOTES = listKind('sensorRecordings', Note);

export function countsText({ rows, lost }: Pick<Outcome, 'rows' | 'lost'>, format: Formatter): string {
  const { t } = format;
  return dotted(
    t('sensors.samples', { count: rows, number: format.number(rows) }),
    lost > 0 && t('sensors.lost', { number: format.number(lost) }),
  );
}
