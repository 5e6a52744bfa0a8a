import type { MailAdapter } from '@/types/mail';

import { recordActivity, type SimulatedDevice } from './simulated-device';

export function createFakeMail(device: SimulatedDevice): MailAdapter {
  return {
    isAvailable: async () => device.getState().hasMailAccount,
    async openComposer({ recipient, subject, body }) {
      recordActivity(device, 'composeMail', `To: ${recipient}\nSubject: ${subject}\n\n${body}`);
      return 'opened';
    },
  };
}
