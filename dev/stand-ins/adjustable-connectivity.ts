import type { Connectivity } from '@/lib/services';

export class AdjustableConnectivity implements Connectivity {
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  constructor(private isOnline = true) {}

  subscribe = (listener: (isOnline: boolean) => void): (() => void) => {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  };

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}
