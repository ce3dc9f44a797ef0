import type { Size } from '@/domain/files/photo-size';

export const MAX_ZOOM = 5;

/** How a file is being looked at. */
export interface Viewing {
  /** 1 fits the file to the frame. */
  zoom: number;
  onZoom(zoom: number): void;
  quarterTurns: number;
}

export interface FileViewProps extends Viewing {
  uri: string;
  name: string;
  frame: Size;
  onFail(): void;
}

export interface PdfPagesProps extends FileViewProps {
  password?: string;
  onLocked(): void;
}

export function clampZoom(zoom: number): number {
  return Math.min(MAX_ZOOM, Math.max(1, zoom));
}

export function turned({ width, height }: Size, quarterTurns: number): Size {
  return quarterTurns % 2 ? { width: height, height: width } : { width, height };
}
