import type { DeviceAlerts } from './deviceAlerts';

/** A browser cannot schedule notifications, so it acts as a phone whose permission was refused. */
export const device: DeviceAlerts = {
  askPermission: async () => undefined,
  show: async () => false,
  cancel: async () => undefined,
  onOpen: () => () => undefined,
};
