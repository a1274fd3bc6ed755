import { HttpClient } from '../api/HttpClient';
import type { DeviceServices } from '../device/DeviceServices';
import { systemClock } from '../utils/clock';
import { SessionManager } from './SessionManager';

/** Call once, at the entry point: a second manager would run a second upload queue. */
export function createSessionManager(apiUrl: string, device: DeviceServices): SessionManager {
  const httpClient = new HttpClient(apiUrl, device.network.httpAdapter, systemClock);
  return new SessionManager({ device, httpClient, clock: systemClock });
}
