import { useEffect, useImperativeHandle, useRef } from 'react';

export function HostedPage({ ref, url, title, height, onMessage }) {
  const frame = useRef(null);
  const { origin } = new URL(url);
  useImperativeHandle(ref, () => ({ send: (text) => frame.current.contentWindow.postMessage(text, origin) }));
  useEffect(() => {
    const hear = (event) =>
      event.source === frame.current?.contentWindow && event.origin === origin && onMessage?.(event.data);
    window.addEventListener('message', hear);
    return () => window.removeEventListener('message', hear);
  }, [origin, onMessage]);
  return (
    <iframe
      ref={frame}
      src={url}
      title={title}
      sandbox="allow-scripts allow-forms allow-same-origin"
      style={{ width: '100%', height, border: 0 }}
    />
  );
}
