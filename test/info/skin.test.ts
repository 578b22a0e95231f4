import { shown } from '../support/phones';

const huawei = { 'hw_sc.build.platform.version': '3.0.0', 'ro.build.version.emui': 'EmotionUI_13.0.0' };

test.each([
  ['One UI 4.1.1', { 'ro.build.version.oneui': '40101', 'ro.build.version.sep': '130500' }],
  ['One UI 1.5', { 'ro.build.version.sep': '100500' }],
  [null, { 'ro.build.version.sep': '90000' }],
  ['HyperOS 1.0', { 'ro.mi.os.version.name': 'OS1.0', 'ro.miui.ui.version.name': 'V816' }],
  ['MIUI 13.0', { 'ro.miui.ui.version.name': 'V130' }],
  ['MIUI 11', { 'ro.miui.ui.version.name': 'V11' }],
  ['HarmonyOS 3.0.0', { ...huawei, 'ro.build.display.id': 'ABC-AL00 3.0.0.200' }],
  ['EMUI 13.0.0', { ...huawei, 'ro.build.display.id': 'ABC-L29 13.0.0.200' }],
  ['MagicOS 8.0.0', { 'ro.build.version.magic': 'MagicOS_8.0.0' }],
  ['realme UI 5.0', { 'ro.build.version.realmeui': 'V5.0', 'ro.build.version.oplusrom': 'V14.0' }],
  ['OxygenOS 13.1', { 'ro.product.brand': 'OnePlus', 'ro.build.version.oplusrom': 'V13.1' }],
  [
    'ColorOS 13.1',
    {
      'ro.product.brand': 'OnePlus',
      'ro.build.version.oplusrom': 'V13.1',
      'ro.build.display.id': 'A_13.1(CN01)',
    },
  ],
  ['Funtouch OS 14', { 'ro.vivo.os.build.display.id': 'Funtouch OS_14' }],
  [null, { 'ro.product.brand': 'google', 'ro.miui.ui.version.name': '' }],
])('the skin is %s for %j', async (expected, props) => {
  expect((await shown({ props })).skin).toBe(expected);
});
