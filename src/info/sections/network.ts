import type { Access } from '../../../modules/device/src/access/permissions';
import { explainSsid, type Network } from '../../../modules/device/src/info/network';
import { derive } from '../../../modules/device/src/reading';
import { amount, measure } from '../../i18n/values';
import { NETWORK } from '../../live/sources';
import { ACCESS } from '../../live/useAccess';
import type { Section } from '../section';

export const network: Section<Access, Network> = {
  icon: 'wifi',
  accent: 'indigo',
  facts: ACCESS,
  live: NETWORK,
  pages: ({ facts: access, live }, t) => ({
    rows: [
      {
        label: t('network.connection'),
        value: derive(live.connection, (kind) => t(`network.kinds.${kind}`)),
      },
      { label: t('network.interface'), value: live.interfaceName },
      { label: t('network.ipv4'), value: live.ipv4 },
      { label: t('network.ipv6'), value: live.ipv6 },
      { label: t('network.gateway'), value: live.gateways },
      { label: t('network.subnetMask'), value: live.subnetMask },
      { label: 'DNS', value: live.dns },
      { heading: 'Wi-Fi' },
      { label: t('network.ssid'), value: explainSsid(live.ssid, access), permission: 'location' },
      {
        label: t('network.lease'),
        value: live.leaseMs === Infinity ? t('network.unlimited') : measure('minutes', live.leaseMs),
      },
      { label: t('network.frequency'), value: amount(live.frequencyMhz, 'MHz') },
      { label: t('network.standard'), value: live.standard },
      { label: t('network.security'), value: live.security },
      { label: t('network.linkSpeed'), value: amount(live.linkMbps, 'Mbps') },
    ],
  }),
};
