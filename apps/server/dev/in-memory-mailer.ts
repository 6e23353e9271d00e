import type { CodeMessage, Mailer, ReportMessage } from '../src/auth/mailer.ts';

export interface MailListeners {
  onCode?: (message: CodeMessage) => void;
  onReport?: (message: ReportMessage) => void;
}

export interface InMemoryMailer extends Mailer {
  /** Returns the last code sent to `email`, for a sign-in or a deletion. */
  findSignInCode(email: string): string | undefined;
}

export function createInMemoryMailer({ onCode, onReport }: MailListeners = {}): InMemoryMailer {
  const codesByEmail = new Map<string, string>();
  return {
    async sendCode(message) {
      onCode?.(message);
      codesByEmail.set(message.email, message.code);
    },
    async sendReport(message) {
      onReport?.(message);
    },
    findSignInCode: (email) => codesByEmail.get(email.trim().toLowerCase()),
  };
}
