import type { ComponentType, PropsWithChildren } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';

import type { PickResult } from './fileTypes';

export interface DatePickerProps {
  /** `YYYY-MM-DD`, or null to start on today. The picker is open while it is mounted. */
  value: string | null;
  onSelect(value: string): void;
  onDismiss(): void;
}

export interface CameraCaptureProps {
  /** The camera is open while it is mounted. It calls this once, after confirm or cancel. */
  onFinish(result: PickResult): void;
}

/** `viewer_unavailable`: a browser could not download the viewer, which loads on first use. */
export type ViewerFailure = 'password_required' | 'damaged' | 'viewer_unavailable';

export interface PdfViewerProps {
  uri: string;
  password: string | null;
  /** 1 fits the page's width. */
  zoom: number;
  onPageChange(pageNumber: number, pageCount: number): void;
  onError(cause: ViewerFailure): void;
}

export interface FileDropZoneProps extends PropsWithChildren {
  onDrop(result: PickResult): void;
  onDragChange(isDragging: boolean): void;
}

/** Views that differ between the phone and the browser. */
export interface PlatformComponents {
  /** Wraps the whole app in the providers that the platform's libraries need. */
  RootProvider: ComponentType<PropsWithChildren>;
  /** Keeps the focused field above the keyboard. */
  FormScrollView: ComponentType<ScrollViewProps>;
  /** Keeps a footer above the keyboard. */
  KeyboardStickyView: ComponentType<PropsWithChildren>;
  /** Keeps a sheet or a dialog above the keyboard, by padding its own bottom edge. */
  KeyboardAvoidingView: ComponentType<ViewProps>;
  /** Wraps a stack screen, and moves the keyboard focus into it and back. */
  FocusScope: ComponentType<PropsWithChildren>;
  DatePicker: ComponentType<DatePickerProps>;
  CameraCapture: ComponentType<CameraCaptureProps>;
  PdfViewer: ComponentType<PdfViewerProps>;
  FileDropZone: ComponentType<FileDropZoneProps>;
}
