import type { Mailer, SignInCodeMessage } from '../src/auth/mailer.ts';

export interface InMemoryMailer extends Mailer {
  /** Returns the last code sent to `email`. */
  findSignInCode(email: string): string | undefined;
}

export function createInMemoryMailer(onSignInCode?: (message: SignInCodeMessage) => void): InMemoryMailer {
  const messagesByEmail = new Map<string, SignInCodeMessage>();
  return {
    async sendSignInCode(message) {
      messagesByEmail.set(message.email, message);
      onSignInCode?.(message);
    },
    findSignInCode: (email) => messagesByEmail.get(email.trim().toLowerCase())?.code,
  };
}
