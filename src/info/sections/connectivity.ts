import type { Connectivity } from '../../../modules/device/src/info/connectivity';
import { CONNECTIVITY } from '../../live/sources';
import type { Section } from '../section';

export const connectivity: Section<unknown, Connectivity> = {
  icon: 'bluetooth',
  accent: 'cyan',
  live: CONNECTIVITY,
  pages: ({ live }, t) => {
    const supported = t('connectivity.supported');
    const turnedOn = t('connectivity.turnedOn');
    return {
      rows: [
        { heading: 'Wi-Fi' },
        { label: supported, value: live.has.wifi },
        { label: turnedOn, value: live.wifiOn },
        { label: t('connectivity.standards'), value: live.wifiStandards },
        { label: t('connectivity.band', { ghz: 5 }), value: live.wifi5Ghz },
        { label: t('connectivity.band', { ghz: 6 }), value: live.wifi6Ghz },
        { label: 'WPA3', value: live.wpa3 },
        { label: 'Wi-Fi Direct', value: live.has.wifiDirect },
        { label: 'Wi-Fi Aware', value: live.has.wifiAware },
        { heading: 'Bluetooth' },
        { label: supported, value: live.has.bluetooth },
        { label: turnedOn, value: live.bluetoothOn },
        { label: 'Bluetooth LE', value: live.has.bluetoothLe },
        { heading: 'NFC' },
        { label: supported, value: live.has.nfc },
        { label: turnedOn, value: live.nfcOn },
        { label: t('connectivity.cardEmulation'), value: live.has.cardEmulation },
        { heading: t('connectivity.uwb') },
        { label: supported, value: live.has.uwb },
        { heading: 'USB' },
        { label: t('connectivity.usbHost'), value: live.has.usbHost },
        { label: t('connectivity.usbAccessory'), value: live.has.usbAccessory },
      ],
    };
  },
};
