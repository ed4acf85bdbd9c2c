/** Calls to the /dev routes, which only the development binary serves and the OpenAPI document omits. */
import { setTimeout as sleep } from 'node:timers/promises';

import axios from 'axios';

const MAIL_TIMEOUT_MS = 30_000;
const MAIL_POLL_INTERVAL_MS = 50;
const EMAIL_CODE_PATTERN = /\b\d{6}\b/;

export interface CapturedMail {
  to: string;
  subject: string;
  body: string;
}

export interface Duration {
  days?: number;
  hours?: number;
  minutes?: number;
  seconds?: number;
}

export function convertToSeconds({ days = 0, hours = 0, minutes = 0, seconds = 0 }: Duration): number {
  return ((days * 24 + hours) * 60 + minutes) * 60 + seconds;
}

/** Returns the mail sent to `email`, oldest first. */
export async function listMail(apiUrl: string, email: string): Promise<CapturedMail[]> {
  const response = await axios.get<CapturedMail[]>(`${apiUrl}/dev/mail`, { params: { to: email } });
  return response.data;
}

/** Waits for the code at `index` among those mailed to `email`. The sign-up code has index 0. */
export async function readEmailCode(apiUrl: string, email: string, index = 0): Promise<string> {
  const deadline = Date.now() + MAIL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const codes = (await listMail(apiUrl, email)).flatMap(
      (mail) => mail.body.match(EMAIL_CODE_PATTERN) ?? [],
    );
    if (codes[index]) return codes[index];
    await sleep(MAIL_POLL_INTERVAL_MS);
  }
  throw new Error(`No code with index ${index} reached ${email} within ${MAIL_TIMEOUT_MS} ms`);
}

export async function grantModerator(apiUrl: string, email: string): Promise<void> {
  await axios.post(`${apiUrl}/dev/moderators`, { email });
}

/** Controls a server's clock, and tracks its offset from the system time. */
export class ServerClock {
  offsetSeconds = 0;

  constructor(private readonly apiUrl: string) {}

  getNow(): Date {
    return new Date(Date.now() + this.offsetSeconds * 1000);
  }

  /** Moves the clock in either direction, and resolves when the timers that became due have run. */
  async setOffset(offsetSeconds: number): Promise<void> {
    const seconds = offsetSeconds - this.offsetSeconds;
    if (seconds === 0) return;
    this.offsetSeconds = offsetSeconds;
    await axios.post(`${this.apiUrl}/dev/clock/advance`, { seconds });
  }
}
