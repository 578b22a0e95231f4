import type { ReactNode } from 'react';
import { standardType } from '../../../modules/device/src/sensors/catalog';
import { useFormat } from '../../i18n/FormatProvider';
import type { RecordingFile } from '../../services';
import { IconAction } from '../../ui/IconAction';
import { ListRow } from '../../ui/ListRow';
import { dotted } from '../../ui/rows';
import { Words } from '../../ui/Words';
import { sensorTitle } from '../sensorText';
import { countsText, type RecordingNote } from './recordingNotes';

interface Props {
  file: RecordingFile;
  note: RecordingNote | undefined;
  onShare(): void;
  onDelete(): void;
}

export function RecordingRow({ file, note, onShare, onDelete }: Props): ReactNode {
  const format = useFormat();
  const { t } = format;
  const title = note
    ? sensorTitle({ kind: standardType(note.sensorType)?.kind, name: note.sensorName }, t)
    : file.name;
  return (
    <ListRow
      title={title}
      detail={dotted(
        file.modifiedAt !== null && format.date(file.modifiedAt, 'dateTime'),
        format.bytes(file.sizeBytes),
      )}
      beside={
        <>
          <IconAction icon="share-variant" label={`${t('share')}: ${title}`} onPress={onShare} />
          <IconAction icon="delete-outline" label={`${t('delete')}: ${title}`} onPress={onDelete} />
        </>
      }
    >
      {note && (
        <Words look="caption">
          {dotted(
            note.ending !== 'interrupted' && countsText(note, format),
            note.ending !== 'stopped' && t(`recording.endings.${note.ending}`),
          )}
        </Words>
      )}
    </ListRow>
  );
}
