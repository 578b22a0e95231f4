import type { ReactNode } from 'react';
import { isMissing, type Reading } from '../../../modules/device/src/reading';
import type { WifiScanResult } from '../../../modules/device/src/wifi/scanResults';
import { useFormat } from '../../i18n/FormatProvider';
import { amount } from '../../i18n/values';
import { ListRow } from '../../ui/ListRow';
import { dotted } from '../../ui/rows';
import type { Tone } from '../../ui/theme';
import { Words } from '../../ui/Words';

export function NetworkRow({ network, tone }: { network: WifiScanResult; tone: Tone }): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { ssid, bssid, rssi, channel, standard, security, distanceM } = network;
  const orUnavailable = (label: string, text: Reading<string>): string =>
    isMissing(text) ? `${label}: ${t('unavailable')}` : text;
  return (
    <ListRow
      title={ssid || t('wifi.hidden')}
      detail={dotted(
        t('wifi.channel', { channel: format.value(amount(channel)) }),
        orUnavailable(t('network.standard'), standard),
        orUnavailable(
          t('network.security'),
          isMissing(security) ? security : (security[0] ?? t('wifi.open')),
        ),
      )}
      tone={tone}
      value={format.amount(rssi, 'dBm')}
      valueDetail={t('wifi.roughly', { distance: format.amount(distanceM, 'm', 1) })}
    >
      <Words look="caption">{orUnavailable('BSSID', bssid)}</Words>
    </ListRow>
  );
}
