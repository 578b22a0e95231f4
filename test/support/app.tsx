import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { memoryDisk } from '../../dev/services/disk';
import { simulatedServices } from '../../dev/services/services';
import { Simulator } from '../../dev/Simulator';
import { App } from '../../src/App';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-14T15:00:00Z') }));
afterEach(() => jest.clearAllTimers());

/** Lets time pass in short steps, so that React renders along the way. */
export async function pass(ms = 200) {
  for (let left = ms; left > 0; left -= 100)
    await act(() => jest.advanceTimersByTimeAsync(Math.min(left, 100)));
}

/** Presses each thing in turn, found by its spoken label or its text. */
export async function press(...names: (string | RegExp)[]) {
  for (const name of names) {
    const [target] = [
      ...screen.queryAllByLabelText(name),
      ...screen.queryAllByText(name).filter((text) => text.props.role !== 'heading'),
    ];
    // The handler's promise is not awaited: it may depend on fake timers that advance only after this call.
    await act(async () => void fireEvent.press(target ?? screen.getByText(name)));
    await pass();
  }
}

export const part = (id: string | RegExp) => screen.getByTestId(id);
export const fact = (label: string) => part(`fact:${label}`);

/** Starts the app past onboarding. `prepare` may change the services or store data first. */
export async function launch(world = {}, prepare = async (_services) => {}) {
  const simulator = new Simulator(world);
  const services = simulatedServices(simulator, memoryDisk());
  await store(services, 'settings', { onboarded: true });
  await prepare(services);
  render(<App services={services} />);
  await pass(300);

  const set = async (changes) => {
    await act(async () => simulator.world.setState(changes));
    await pass();
  };
  const stored = async (key) => JSON.parse(await services.storage.getItem(`glassback.${key}`))?.data;
  return { ...services, simulator, set, stored, outputs: () => simulator.outputs.getState() };
}

export const store = (services, key, data) =>
  services.storage.setItem(`glassback.${key}`, JSON.stringify({ version: 1, data }));
