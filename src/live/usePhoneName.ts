import { readBuild } from '../../modules/device/src/info/fixed';
import { valueOr } from '../../modules/device/src/reading';
import { useFormat } from '../i18n/FormatProvider';
import { useFacts, type Facts } from './useFacts';

const PHONE_NAME: Facts<string> = {
  key: ['phoneName'],
  refresh: 'never',
  read: async ({ info }) => {
    const { manufacturer, model, release } = await readBuild(info);
    return `${model.startsWith(manufacturer) ? model : `${manufacturer} ${model}`}, Android ${release}`;
  },
};

/** The line that says which phone a report is about. */
export function usePhoneName(): string {
  const { t } = useFormat();
  return valueOr(useFacts(PHONE_NAME).value, undefined) ?? t('unavailable');
}
