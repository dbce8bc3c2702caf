import { createRoot } from 'react-dom/client';

/** Wider than any phone in landscape. The panel frames this same page at phone size. */
const PANEL_MIN_WIDTH = 960;

const { default: Page } =
  window.innerWidth >= PANEL_MIN_WIDTH
    ? await import('./panel/DevPage')
    : await import('./BrowserApp');

createRoot(document.getElementById('root')!).render(<Page />);
