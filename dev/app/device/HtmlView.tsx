import type { HtmlViewProps } from '@phusa/mobile/src/device/HtmlView';
import type { CSSProperties, ReactElement, SyntheticEvent } from 'react';

const FRAME_STYLE: CSSProperties = { flex: 1, width: '100%', border: 0 };

export default function HtmlView({ html, label, onPressLink }: HtmlViewProps): ReactElement {
  function interceptLinks({ currentTarget: frame }: SyntheticEvent<HTMLIFrameElement>): void {
    for (const link of frame.contentDocument?.querySelectorAll('a') ?? []) {
      link.addEventListener('click', event => {
        event.preventDefault();
        onPressLink(link.href);
      });
    }
  }
  return (
    <iframe
      title={label}
      srcDoc={html}
      sandbox="allow-same-origin"
      onLoad={interceptLinks}
      style={FRAME_STYLE}
    />
  );
}
