/** The system's notifications, as far as the app needs them. */
export interface DeviceAlerts {
  askPermission(): Promise<void>;
  /** Shows a notification now, or at `at` even if the app is closed by then. False if it would go unseen. */
  show(notification: { id?: string; text: string; link: string; at?: number }): Promise<boolean>;
  cancel(id: string): Promise<void>;
  /** Calls back with the link of each notification that is tapped, until the returned function is called. */
  onOpen(open: (link: string) => void): () => void;
}
