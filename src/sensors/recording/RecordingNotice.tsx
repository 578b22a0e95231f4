import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/FormatProvider';
import { measure } from '../../i18n/values';
import { useBeat } from '../../live/useBeat';
import { Notice } from '../../ui/Notice';
import { useScreenAwake } from '../../ui/useScreenAwake';
import { LIMIT_MS, type Recorder } from './Recorder';
import { countsText } from './recordingNotes';

export function RecordingNotice({ recorder }: { recorder: Recorder }): ReactNode {
  const format = useFormat();
  useScreenAwake();
  const text = useBeat(500, () =>
    format.t('recording.progress', {
      elapsed: format.value(measure('duration', recorder.elapsedMs)),
      limit: format.value(measure('minutes', LIMIT_MS)),
      counts: countsText({ rows: recorder.taken, lost: recorder.lost }, format),
    }),
  );
  return <Notice icon="record-circle" text={text} />;
}
