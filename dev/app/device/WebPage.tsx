import type { WebPageProps } from '@phusa/mobile/src/device/WebPage';
import type { CSSProperties, ReactElement } from 'react';

const FRAME_STYLE: CSSProperties = { flex: 1, width: '100%', border: 0 };

export default function WebPage({ url, label }: WebPageProps): ReactElement {
  return (
    <iframe
      title={label}
      src={url}
      sandbox="allow-forms allow-same-origin allow-scripts"
      style={FRAME_STYLE}
    />
  );
}
