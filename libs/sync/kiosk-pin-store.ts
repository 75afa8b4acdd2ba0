import type { KeyValueStorage } from "@/libs/storage";

const KEY_PREFIX = "kiosk-pin.v1.";

/** Keeps the PIN of each queued kiosk action in secure storage, apart from the queue. */
export class KioskPinStore {
  constructor(private readonly secureStorage: KeyValueStorage) {}

  async savePin(clientIds: string[], kioskPin: string): Promise<void> {
    await Promise.all(
      clientIds.map((clientId) => this.secureStorage.setItem(KEY_PREFIX + clientId, kioskPin)),
    );
  }

  async readPin(clientId: string): Promise<string | undefined> {
    return (await this.secureStorage.getItem(KEY_PREFIX + clientId)) ?? undefined;
  }

  /** Never rejects: the outcome of the actions does not depend on it. */
  async removePins(clientIds: string[]): Promise<void> {
    await Promise.allSettled(
      clientIds.map((clientId) => this.secureStorage.removeItem(KEY_PREFIX + clientId)),
    );
  }
}
