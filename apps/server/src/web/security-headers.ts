import { createHash } from 'node:crypto';

interface InlineSources {
  styles?: string;
  script?: string;
}

function formatHashSource(source: string): string {
  const digest = createHash('sha256').update(source).digest('base64');
  return `'sha256-${digest}'`;
}

/**
 * Returns the headers of a response to a browser, whose URL can hold a token. The policy allows the given inline
 * sources by their hashes, this server's stylesheets, fonts, images and forms, and nothing else.
 */
export function buildSecurityHeaders({ styles, script }: InlineSources = {}): Record<string, string> {
  return {
    'content-security-policy': [
      "default-src 'none'",
      `style-src 'self' ${styles ? formatHashSource(styles) : ''}`,
      `script-src ${script ? formatHashSource(script) : "'none'"}`,
      "font-src 'self'",
      "img-src 'self'",
      "form-action 'self'",
      "base-uri 'none'",
      "frame-ancestors 'none'",
    ].join('; '),
    'cache-control': 'private, no-cache',
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    'x-robots-tag': 'noindex, nofollow',
  };
}
