import type { Language } from '@setlist/protocol';

/** It is part of a code's hash, so a code works only for the purpose that its email names. */
export type CodeKind = 'signInCode' | 'deletionCode';

export interface CodeMessage {
  kind: CodeKind;
  email: string;
  code: string;
  language: Language;
  lifetimeMinutes: number;
}

/** Only `text` may hold a user's text. */
export interface ReportMessage {
  operatorEmail: string;
  reporterEmail: string | undefined;
  subject: string;
  text: string;
}

export interface Mailer {
  sendCode(message: CodeMessage): Promise<void>;
  sendReport(message: ReportMessage): Promise<void>;
}
