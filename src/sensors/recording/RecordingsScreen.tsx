import { useState, type ReactNode } from 'react';
import { useFormat } from '../../i18n/FormatProvider';
import { useFacts, type Facts } from '../../live/useFacts';
import { useRuntime } from '../../runtime';
import type { RecordingFile } from '../../services';
import { useStored } from '../../store/useStored';
import { Confirm } from '../../ui/Confirm';
import { EmptyState } from '../../ui/EmptyState';
import { Loaded } from '../../ui/Loaded';
import { LongList } from '../../ui/LongList';
import { Screen } from '../../ui/Screen';
import { useAttempt } from '../../ui/useAttempt';
import { SENSORS_LOOK } from '../sensorFacts';
import { RECORDING_NOTES } from './recordingNotes';
import { RecordingRow } from './RecordingRow';

const FILES: Facts<RecordingFile[]> = {
  key: ['recordings'],
  refresh: 'onReturn',
  read: async (_, { recordings }) =>
    (await recordings.list()).sort((a, b) => Number(b.modifiedAt) - Number(a.modifiedAt)),
};

export function RecordingsScreen(): ReactNode {
  const { t } = useFormat();
  const { recordings } = useRuntime();
  const attempt = useAttempt();
  const answer = useFacts(FILES);
  const [notes, updateNotes] = useStored(RECORDING_NOTES);
  const [doomed, setDoomed] = useState<string>();

  const remove = (name: string): Promise<void> =>
    attempt(t('deleteFailed'), async () => {
      await recordings.remove(name);
      answer.retry();
      await updateNotes((all) => all.filter(({ fileName }) => fileName !== name));
    });

  return (
    <Screen title={t('recording.list')} accent={SENSORS_LOOK.accent}>
      <Loaded answer={answer}>
        {(files) =>
          files.length === 0 ? (
            <EmptyState
              icon="record-circle-outline"
              title={t('recording.none')}
              detail={t('recording.howTo')}
            />
          ) : (
            <LongList
              data={files}
              renderItem={({ item }) => (
                <RecordingRow
                  file={item}
                  note={notes.find(({ fileName }) => fileName === item.name)}
                  onShare={() => attempt(t('shareFailed'), () => recordings.share(item.name))}
                  onDelete={() => setDoomed(item.name)}
                />
              )}
            />
          )
        }
      </Loaded>
      {doomed !== undefined && (
        <Confirm
          title={t('recording.deleteTitle')}
          message={t('recording.deleteMessage', { name: doomed })}
          confirmLabel={t('delete')}
          onConfirm={() => remove(doomed)}
          onClose={() => setDoomed(undefined)}
        />
      )}
    </Screen>
  );
}
