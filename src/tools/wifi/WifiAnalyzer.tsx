import { useState, type ReactNode } from 'react';
import { BANDS, type Band } from '../../../modules/device/src/wifi/radio';
import { readWifiScan, type WifiScan } from '../../../modules/device/src/wifi/scanResults';
import { useFormat } from '../../i18n/FormatProvider';
import { useFacts, type Facts } from '../../live/useFacts';
import { Action } from '../../ui/Action';
import { ActionBar } from '../../ui/ActionBar';
import { Choice } from '../../ui/Choice';
import { Controls } from '../../ui/Controls';
import { EmptyState } from '../../ui/EmptyState';
import { Loaded } from '../../ui/Loaded';
import { LongList } from '../../ui/LongList';
import { Note } from '../../ui/Note';
import { seriesTone } from '../../ui/theme';
import { ChannelGraph } from './ChannelGraph';
import { NetworkRow } from './NetworkRow';
import { ScanStatus } from './ScanStatus';
import { useWifiScanner } from './useWifiScanner';

const LAST_SCAN: Facts<WifiScan> = {
  key: ['wifiScan'],
  refresh: 'onReturn',
  read: ({ wifi }) => readWifiScan(wifi),
};

export function WifiAnalyzer(): ReactNode {
  const format = useFormat();
  const { t } = format;
  const [band, setBand] = useState<Band>(2.4);
  const answer = useFacts(LAST_SCAN);
  const [state, scan] = useWifiScanner(answer.retry);

  const results = ({ networks, seenAt }: WifiScan): ReactNode => {
    const inBand = networks.filter((network) => network.band === band);
    const status = <ScanStatus state={state} seenAt={seenAt} />;
    if (networks.length === 0)
      return (
        <>
          {status}
          <EmptyState icon="wifi-strength-outline" title={t('wifi.none')} detail={t('wifi.howTo')} />
        </>
      );
    return (
      <LongList
        data={inBand}
        subject={String(state)}
        renderItem={({ item, index }) => <NetworkRow network={item} tone={seriesTone(index)} />}
        ListHeaderComponent={
          <>
            <Controls>
              <Choice
                label={t('wifi.band')}
                options={BANDS}
                value={band}
                nameOf={(ghz) => format.significant(ghz, 'GHz')}
                onChange={setBand}
              />
            </Controls>
            <ChannelGraph band={band} networks={inBand} />
            {status}
          </>
        }
        ListFooterComponent={<Note>{t('wifi.note')}</Note>}
      />
    );
  };

  return (
    <>
      <Loaded answer={answer}>{results}</Loaded>
      <ActionBar>
        <Action
          label={t(state === 'scanning' ? 'scanning' : 'scan')}
          disabled={state === 'scanning'}
          onPress={scan}
        />
      </ActionBar>
    </>
  );
}
