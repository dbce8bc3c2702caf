/** The app's colours and sizes, so that the page reads as one of its screens. */
export const PAGE_STYLE = `
* { box-sizing: border-box; margin: 0; }
[hidden] { display: none !important; }
html { color-scheme: dark; background: #050505; color: #f4f7f8; font: 14px/1.45 -apple-system, Roboto, Arial, sans-serif; }
body, form { display: grid; gap: 12px; }
body { padding: 4px 16px 16px; }
h1 { font-size: 16px; font-weight: 600; }
p { color: #8f9ea3; }
[role='alert'] { color: #f05a5a; font-size: 12px; }
[role='alert']:empty, [role='status']:empty { display: none; }
.photos { display: grid; grid-template-columns: repeat(3, 1fr); gap: 8px; }
.photos button {
  overflow: hidden; padding: 0 0 6px; border: 1px solid #2a2d33; border-radius: 8px;
  background: #14161b; color: #8f9ea3; font: inherit; font-size: 12px;
}
.photos button[aria-pressed='true'] { grid-area: 1 / 1 / auto / -1; border-color: #d6a832; }
.photos img { display: block; width: 100%; aspect-ratio: 1; margin-bottom: 6px; object-fit: cover; }
.photos button[aria-pressed='true'] img { aspect-ratio: auto; }
.field { display: grid; gap: 6px; }
label { font-size: 13px; font-weight: 600; }
input, [type='submit'] { width: 100%; min-height: 46px; padding: 0 12px; border-radius: 8px; font: inherit; }
/* iOS zooms into a focused input whose text is smaller than 16px. */
input { border: 1px solid #2a2d33; outline: 0; background: #191b22; color: inherit; font-size: 16px; }
input::placeholder { color: #76868c; }
input:focus { border-color: #d6a832; }
input[aria-invalid='true'] { border-color: #f05a5a; }
[type='submit'] { border: 0; background: #d6a832; color: #050505; font-size: 15px; font-weight: 600; }
button:active { opacity: 0.7; }
button:disabled { opacity: 0.55; }
`;
