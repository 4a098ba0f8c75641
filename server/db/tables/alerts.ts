import type { AlertMessage } from '@/domain/alerts';

import type { Flag, Time } from './columns';

export interface AlertRow extends Required<AlertMessage> {
  userId: string;
  id: number;
  createdAt: Time;
  read: Flag;
}

export interface AlertTables {
  alerts: AlertRow;
}
