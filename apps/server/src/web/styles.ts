/** The styles of every page. The colors, type and shapes are those of LOOK.md. A printed page is always light. */
export const BASE_STYLES = `
:root {
  --background: #FAF7F2; --surface: #FFFFFF; --surface-muted: #F0EBE3; --surface-raised: #FFFFFF; --border: #E4DDD2;
  --text: #1D1A16; --text-muted: #6A6257; --accent: #B5400C; --on-accent: #FFFFFF; --accent-muted: #FCE9DC;
  --positive: #17703F; --positive-muted: #DFF2E6; --danger: #B0124A; --danger-muted: #FBE3EB;
  --margin: 20px;
  -webkit-text-size-adjust: 100%;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #12100E; --surface: #1D1A17; --surface-muted: #292521; --surface-raised: #453F37; --border: #35302A;
    --text: #F5F0E8; --text-muted: #A99F92; --accent: #FFB04A; --on-accent: #1F1300; --accent-muted: #3A2A13;
    --positive: #6FD69B; --positive-muted: #16301F; --danger: #FF8FA8; --danger-muted: #3D1A24;
    color-scheme: dark;
  }
}
* { box-sizing: border-box; margin: 0; }
[hidden] { display: none !important; }
body {
  display: flex; flex-direction: column; min-height: 100dvh; max-width: 720px; margin: 0 auto; padding: 0 var(--margin);
  background: var(--background); color: var(--text); font: 1rem/1.375 Inter, system-ui, sans-serif; overflow-wrap: anywhere;
}
main { flex: 1; padding-bottom: 32px; }
h1, h2 { font-family: 'Bricolage Grotesque', Inter, system-ui, sans-serif; font-weight: 700; }
h1 { font-size: 2rem; line-height: 1.1875; }
h2 { font-size: 1.375rem; line-height: 1.27; }
strong { font-weight: 600; }
a { color: var(--accent); }
a:active, button:active { opacity: 0.6; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
.icon { flex: none; width: 20px; height: 20px; }
.overline { color: var(--accent); font-size: 0.75rem; font-weight: 600; letter-spacing: 0.06em; text-transform: uppercase; }
.muted { color: var(--text-muted); font-size: 0.875rem; }
.stack { display: flex; flex-direction: column; gap: 16px; }
.card { padding: 16px; border: 1px solid var(--border); border-radius: 20px; background: var(--surface); }
.banner { display: flex; gap: 10px; padding: 12px 14px; border-radius: 14px; background: var(--surface-muted); font-size: 0.875rem; }
.banner.danger, .notice-icon.danger { background: var(--danger-muted); color: var(--danger); }
.banner.positive, .notice-icon.positive { background: var(--positive-muted); color: var(--positive); }
.button {
  display: flex; align-items: center; justify-content: center; gap: 8px; width: 100%; min-height: 52px; padding: 8px 20px;
  border: 0; border-radius: 16px; background: var(--accent); color: var(--on-accent);
  font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer;
}
.button.secondary { background: var(--surface-muted); color: var(--text); }
.button.danger { background: var(--danger); }
.text-link { display: grid; place-items: center; min-height: 44px; font-weight: 600; text-decoration: none; }

.form-page { max-width: 480px; margin: clamp(12px, 5vw - 8px, 56px) auto 0; }
.form-page .intro { margin-top: -8px; color: var(--text-muted); }
.field { display: flex; flex-direction: column; gap: 6px; text-align: left; }
.field label { font-size: 0.875rem; font-weight: 600; }
.field input, .field textarea {
  width: 100%; min-height: 52px; padding: 14px; border: 1px solid var(--text-muted); border-radius: 14px;
  background: var(--surface); color: inherit; font: inherit; resize: vertical;
}
.field textarea { min-height: 132px; }
.field :focus-visible { outline-offset: -1px; }
.field [aria-invalid='true'] { border-color: var(--danger); outline-color: var(--danger); }
.field-error { color: var(--danger); font-size: 0.875rem; }

.notice { max-width: 400px; margin: 12vh auto 0; text-align: center; }
.notice h1 { font-size: 1.75rem; text-wrap: balance; }
.notice-body { color: var(--text-muted); text-wrap: pretty; }
.notice-icon { display: grid; place-items: center; width: 80px; height: 80px; margin: 0 auto 8px; border-radius: 28px; background: var(--accent-muted); color: var(--accent); }
.notice-icon .icon { width: 36px; height: 36px; }

.site-header, .site-footer { display: flex; align-items: center; color: var(--text-muted); font-size: 0.875rem; }
.site-header { justify-content: space-between; gap: 12px; padding: 4px 0; }
.site-name { font-family: 'Bricolage Grotesque', Inter, system-ui, sans-serif; font-weight: 700; }
.site-header a, .site-footer a { display: flex; align-items: center; gap: 6px; min-height: 44px; color: inherit; }
.site-header a { flex: none; text-decoration: none; }
.site-header .icon { width: 16px; height: 16px; }
.site-footer { flex-wrap: wrap; gap: 0 24px; padding: 8px 0 16px; border-top: 1px solid var(--border); }

@media print {
  body { display: block; max-width: none; min-height: 0; padding: 0; background: none; }
  main { padding: 0; }
  .site-header, .site-footer { display: none; }
}
`;
