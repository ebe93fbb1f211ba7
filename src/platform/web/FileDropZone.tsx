import { type CSSProperties, type DragEvent, useRef } from 'react';

import type { FileDropZoneProps } from '../componentTypes';
import { createPickResult } from './filePicker';

/** Runs `handler` only for a drag that carries files, and keeps the browser from opening them. */
function createFileDragHandler(handler?: (event: DragEvent) => void) {
  return (event: DragEvent) => {
    if (event.dataTransfer.types.includes('Files')) {
      event.preventDefault();
      handler?.(event);
    }
  };
}

export function FileDropZone({ children, onDrop, onDragChange }: FileDropZoneProps) {
  // Every descendant that the pointer crosses sends its own `dragenter` and `dragleave`.
  const enterCount = useRef(0);

  function setEnterCount(count: number) {
    enterCount.current = Math.max(0, count);
    onDragChange(count > 0);
  }

  return (
    <div
      style={containerStyle}
      onDragEnter={createFileDragHandler(() => setEnterCount(enterCount.current + 1))}
      onDragLeave={createFileDragHandler(() => setEnterCount(enterCount.current - 1))}
      onDragOver={createFileDragHandler()}
      onDrop={createFileDragHandler(event => {
        setEnterCount(0);
        onDrop(createPickResult(event.dataTransfer.files));
      })}
    >
      {children}
    </div>
  );
}

const containerStyle: CSSProperties = {
  display: 'flex',
  flex: 1,
  flexDirection: 'column',
  minHeight: 0,
  position: 'relative',
};
