export type Unsubscribe = () => void;
export type Subscribe<Event> = (listener: (event: Event) => void) => Unsubscribe;

export class Emitter<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  readonly subscribe: Subscribe<Event> = (listener) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  emit(event: Event): void {
    for (const listener of [...this.listeners]) listener(event);
  }
}
