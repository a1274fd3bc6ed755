import { expect } from '@playwright/test';

import { API_URL } from './environment';

export interface Message {
  channel: 'sms' | 'email';
  to: string;
  body: string;
  subject: string | null;
  html: string | null;
}

/** Waits for the worker to send a message to `address` whose body contains `text`. */
export async function waitForMessage(address: string, text: string, apiUrl = API_URL) {
  let message: Message | undefined;
  await expect
    .poll(async () => {
      const messages: Message[] = await (await fetch(`${apiUrl}/dev/messages`)).json();
      message = messages.findLast(({ to, body }) => to === address && body.includes(text));
      return message;
    })
    .toBeDefined();
  return message!;
}

export function findUrl(text: string): string {
  return /http\S+/.exec(text)![0];
}
