import { HttpClient } from '../../src/shared/api/HttpClient';
import type { SqliteConnection } from '../../src/shared/device/DeviceServices';
import { SessionManager } from '../../src/shared/session/SessionManager';
import { flushPromises } from './flushPromises';
import { API_URL, TestPhone } from './TestPhone';

/** One run of the app. Once killed, none of its I/O completes and none of its timers fire. */
class AppProcess {
  isKilled = false;
  remainingStepCount = Infinity;
  readonly connections: SqliteConnection[] = [];

  /** The process can die just before the operation, or after it and before it sees the result. */
  guardOperation =
    (operation) =>
    async (...args) => {
      await this.takeStep();
      const result = await operation(...args);
      await this.takeStep();
      return result;
    };

  guardService = (service) =>
    Object.fromEntries(
      Object.entries(service).map(([name, operation]) => [name, this.guardOperation(operation)]),
    );

  private async takeStep() {
    this.remainingStepCount -= 1;
    if (this.remainingStepCount < 0) this.isKilled = true;
    if (this.isKilled) await new Promise(() => {});
  }
}

/** A `TestPhone` whose app can be killed at any database, file, keychain or network operation. */
export class KillablePhone extends TestPhone {
  private process = new AppProcess();

  get isKilled() {
    return this.process.isKilled;
  }

  killAfterSteps(stepCount: number) {
    this.process.remainingStepCount = stepCount;
  }

  dispose() {
    this.process.isKilled = true;
    this.sessionManager.suspend();
    this.device.sqlite.deleteFiles();
  }

  async relaunch() {
    this.process.isKilled = true;
    this.sessionManager.suspend();
    await flushPromises();
    // SQLite rolls back the open transaction, if there is one, of a process that has died.
    for (const connection of this.process.connections) {
      await connection.executeScript('rollback').catch(() => {});
    }
    this.process = new AppProcess();
    this.sessionManager = this.createSessionManager(this.process);
    await this.sessionManager.restoreSession();
    await flushPromises();
  }

  private createSessionManager(process: AppProcess) {
    const { device, server } = this;
    const clock = {
      getTime: () => this.clock.getTime(),
      startTimer: (callback, delayMs) =>
        this.clock.startTimer(() => process.isKilled || callback(), delayMs),
    };
    const openConnection = async (fileName: string) => {
      const connection = await device.sqlite.openConnection(fileName);
      process.connections.push(connection);
      return process.guardService(connection);
    };
    return new SessionManager({
      clock,
      httpClient: new HttpClient(API_URL, process.guardOperation(server.adapter), clock),
      device: {
        ...device,
        sqlite: { openConnection },
        photoFiles: process.guardService(device.photoFiles),
        secureStorage: process.guardService(device.secureStorage),
      },
    });
  }
}
