import { useEffect, useRef, useState, type CSSProperties, type PropsWithChildren } from 'react';

/** Takes the keyboard focus when it mounts, and returns it to the opening control afterwards. */
export function FocusScope({ children }: PropsWithChildren) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [opener] = useState(() => document.activeElement);

  useEffect(() => {
    // A field with `autoFocus` already has the focus.
    if (!containerRef.current?.contains(document.activeElement)) {
      containerRef.current?.focus({ preventScroll: true });
    }
    return () => {
      // The focus falls to the body when the element that had it is removed.
      if (document.activeElement === document.body && opener instanceof HTMLElement) {
        opener.focus({ preventScroll: true });
      }
    };
  }, [opener]);

  return (
    <div ref={containerRef} tabIndex={-1} style={containerStyle}>
      {children}
    </div>
  );
}

const containerStyle: CSSProperties = {
  display: 'flex',
  flex: 1,
  flexDirection: 'column',
  minHeight: 0,
};
