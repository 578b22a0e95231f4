import { useState, type ReactElement, type ReactNode } from 'react';
import type { JunkItem, JunkScan } from '../../../modules/device/src/junk/cleaning';
import { CATEGORIES, type JunkCategory } from '../../../modules/device/src/junk/rules';
import { sum } from '../../../modules/device/src/lists';
import { useFormat } from '../../i18n/FormatProvider';
import { Action } from '../../ui/Action';
import { ActionBar } from '../../ui/ActionBar';
import { CheckRow } from '../../ui/CheckRow';
import { Confirm } from '../../ui/Confirm';
import { IconAction } from '../../ui/IconAction';
import { LongList } from '../../ui/LongList';
import { Notice } from '../../ui/Notice';
import { themedStyles } from '../../ui/theme';
import { Words } from '../../ui/Words';

/** A longer category starts folded, so that it does not push the others out of sight. */
const OPEN_UP_TO = 10;

type Entry = JunkItem | { heading: JunkCategory; members: JunkItem[]; open: boolean };

interface Props {
  scan: JunkScan;
  onDelete(items: JunkItem[]): void;
  onCancel(): void;
}

export function JunkReview({ scan, onDelete, onCancel }: Props): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const { t } = format;
  const [items, setItems] = useState(scan.items);
  const [opened, setOpened] = useState<Partial<Record<JunkCategory, boolean>>>({});
  const [confirming, setConfirming] = useState(false);

  const chosen = items.filter((item) => item.selected);
  const sizeOf = (files: JunkItem[]): string => format.bytes(sum(files.map((file) => file.sizeBytes)));
  const select = (which: (item: JunkItem) => boolean, selected: boolean): void =>
    setItems(items.map((item) => (which(item) ? { ...item, selected } : item)));

  const entries = CATEGORIES.flatMap((heading): Entry[] => {
    const members = items.filter((item) => item.category === heading);
    const open = opened[heading] ?? members.length <= OPEN_UP_TO;
    return members.length === 0 ? [] : [{ heading, members, open }, ...(open ? members : [])];
  });

  const renderItem = ({ item }: { item: Entry }): ReactElement => {
    if ('heading' in item) {
      const { heading, members, open } = item;
      const title = t(`junk.categories.${heading}`);
      const count = members.filter((member) => member.selected).length;
      return (
        <CheckRow
          title={title}
          detail={t('junk.selected', { selected: count, total: members.length })}
          value={sizeOf(members)}
          checked={count === members.length || (count > 0 && 'mixed')}
          onChange={(checked) => select((other) => other.category === heading, checked)}
          beside={
            <IconAction
              icon={open ? 'chevron-up' : 'chevron-down'}
              label={`${t(open ? 'junk.hide' : 'junk.show')}: ${title}`}
              onPress={() => setOpened({ ...opened, [heading]: !open })}
            />
          }
        />
      );
    }
    return (
      <CheckRow
        title={item.path.slice(item.path.lastIndexOf('/') + 1)}
        detail={t(`junk.why.${item.category}`, { owner: item.owner })}
        checked={item.selected}
        onChange={(checked) => select((other) => other === item, checked)}
        trailing={<Words look="caption">{format.bytes(item.sizeBytes)}</Words>}
        style={styles.file}
      >
        <Words look="tiny">{item.path}</Words>
      </CheckRow>
    );
  };

  return (
    <>
      {scan.truncated && <Notice text={t('junk.truncated')} />}
      <LongList data={entries} renderItem={renderItem} />
      <ActionBar>
        <Action emphasis="text" label={t('cancel')} onPress={onCancel} />
        <Action
          label={`${t('delete')} ${sizeOf(chosen)}`}
          disabled={chosen.length === 0}
          onPress={() => setConfirming(true)}
        />
      </ActionBar>
      {confirming && (
        <Confirm
          title={t('junk.confirm', { count: chosen.length })}
          message={t('junk.confirmDetail', { size: sizeOf(chosen) })}
          confirmLabel={t('delete')}
          onConfirm={() => onDelete(chosen)}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  file: { paddingLeft: 24, backgroundColor: colors.background },
}));
