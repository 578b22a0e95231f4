import type { TFunction } from 'i18next';
import { readIdentity, type Identity } from '../../../modules/device/src/info/identity';
import { decodeTelephony, type Telephony } from '../../../modules/device/src/info/telephony';
import { derive, isKnown, isMissing, valueOr } from '../../../modules/device/src/reading';
import { amount, approx, measure } from '../../i18n/values';
import type { Fact } from '../../ui/rows';
import type { Section } from '../section';

function simRows({ sims }: Telephony, t: TFunction): Fact[] {
  if (isMissing(sims)) return [{ label: t('device.sims'), value: sims, permission: 'phone' }];
  return sims.map(({ slot, carrier, country }) => ({
    label: `SIM ${slot + 1}`,
    value: carrier,
    note: valueOr(country, undefined)?.toUpperCase(),
  }));
}

export const device: Section<[Identity, Telephony]> = {
  icon: 'cellphone',
  accent: 'slate',
  facts: {
    key: ['device'],
    refresh: 'onReturn',
    read: (phone) => Promise.all([readIdentity(phone), phone.info.readTelephony().then(decodeTelephony)]),
  },
  pages: ({ facts: [identity, phone] }, t) => ({
    rows: [
      { label: t('device.model'), value: identity.model },
      { label: t('device.manufacturer'), value: identity.manufacturer },
      { label: t('device.brand'), value: identity.brand },
      { label: t('device.hardware'), value: identity.hardware },
      { label: t('device.board'), value: identity.board },
      { label: t('device.fingerprint'), value: identity.fingerprint },
      {
        label: t('device.age'),
        value: derive(identity.age, ({ ageMs }) => approx(measure('age', ageMs))),
        note: isKnown(identity.age) ? t(`device.since.${identity.age.since}`) : undefined,
      },
      { label: t('device.manufactured'), value: approx(measure('date', identity.manufacturedAt)) },
      { label: t('connectivity.usbHost'), value: identity.usbHost },
      { heading: t('device.simAndNetwork') },
      { label: t('device.slots'), value: amount(phone.slots) },
      {
        label: t('device.simState'),
        value: derive(phone.simState, (state) => t(`device.simStates.${state}`)),
      },
      ...simRows(phone, t),
      { label: t('device.operator'), value: phone.operator },
      { label: t('device.networkType'), value: phone.networkType, permission: 'phone' },
      { label: t('device.roaming'), value: phone.roaming },
      { label: 'IMEI', value: phone.imei, permission: 'phone' },
    ],
    note: t('device.note'),
  }),
};
