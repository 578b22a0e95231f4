import type { AccessModule } from '../../modules/device/src/access/native';
import { grantOf, PERMISSIONS } from '../../modules/device/src/access/permissions';
import type { Phone } from '../phones/phone';
import type { Simulator } from '../Simulator';
import type { World } from '../world';

const VISIT_MS = 300;

/** The simulator state field that each non-permission intent action enables. */
const STATE_FIELD_BY_ACTION: Record<string, keyof World> = {
  'android.bluetooth.adapter.action.REQUEST_ENABLE': 'bluetoothEnabled',
  'android.settings.LOCATION_SOURCE_SETTINGS': 'locationOn',
  'android.settings.NFC_SETTINGS': 'nfcEnabled',
};

/** The user answers prompts and settings pages as the panel's "Prompt answer" says. */
export function simulatedAccess(simulator: Simulator, { build: { sdk } }: Phone): AccessModule {
  const grants = PERMISSIONS.map((permission) => ({ permission, ...grantOf(permission, sdk) }));
  const prompts = grants.filter((grant) => grant.by === 'prompt');
  const answer = (name: keyof World | undefined): void => {
    if (name && simulator.state.promptAnswer === 'allow') simulator.world.setState({ [name]: true });
  };

  return {
    readAccess: async () => {
      const { state } = simulator;
      const granted = prompts.flatMap(({ permission, names }) => (state[permission] ? names : []));
      return {
        sdk,
        granted,
        usage: state.usage,
        overlay: state.overlay,
        allFiles: state.storage,
        locationOn: state.locationOn,
      };
    },
    requestPermissions: async ([first]) => {
      answer(prompts.find(({ names }) => names.includes(first))?.permission);
      return simulator.state.promptAnswer !== 'denyForGood';
    },
    openSettings: async (action) => {
      const page = grants.find((grant) => grant.by === 'settings' && grant.page === action);
      simulator.world.setState({ foreground: false });
      setTimeout(() => {
        answer(STATE_FIELD_BY_ACTION[action] ?? page?.permission);
        simulator.world.setState({ foreground: true });
      }, VISIT_MS);
      return true;
    },
  };
}
