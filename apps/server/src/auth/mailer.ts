import type { Language } from '@setlist/protocol';

export interface SignInCodeMessage {
  email: string;
  code: string;
  language: Language;
  lifetimeMinutes: number;
}

export interface Mailer {
  sendSignInCode(message: SignInCodeMessage): Promise<void>;
}
