/** A value with change listeners, in the shape that `useSyncExternalStore` takes. */
export class Observable<T> {
  private readonly listeners = new Set<() => void>();

  constructor(private value: T) {}

  readonly getValue = (): T => this.value;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setValue(value: T): void {
    this.value = value;
    for (const listener of this.listeners) listener();
  }
}
