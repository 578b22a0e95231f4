import type { Emitter } from '../../modules/device/src/events';

/** The event half of a simulated native module. */
export class Events<Map> implements Emitter<Map> {
  private readonly listeners: { [Name in keyof Map]?: Set<(event: Map[Name]) => void> } = {};

  readonly addListener = <Name extends keyof Map>(
    name: Name,
    listener: (event: Map[Name]) => void,
  ): { remove(): void } => {
    const listeners = (this.listeners[name] ??= new Set());
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };

  emit<Name extends keyof Map>(name: Name, event: Map[Name]): void {
    this.listeners[name]?.forEach((listener) => listener(event));
  }
}
