import { useEffect, useLayoutEffect, useRef, type ReactElement, type TouchEvent } from 'react';

import { clampZoom } from './viewing';
import type { ZoomableProps } from './Zoomable';

/** Zooms by laying the content out wider, so that the browser does the scrolling. */
export function Zoomable({ frame, width, zoom, onZoom, children }: ZoomableProps): ReactElement {
  const scroller = useRef<HTMLDivElement>(null);
  const middle = useRef<{ x: number; y: number }>(null);
  const zoomPerSpread = useRef(0);

  function noteMiddle(area: HTMLElement): void {
    middle.current = {
      x: (area.scrollLeft + area.clientWidth / 2) / area.scrollWidth,
      y: (area.scrollTop + area.clientHeight / 2) / area.scrollHeight,
    };
  }

  // Whatever was in the middle stays there as the zoom changes.
  useLayoutEffect(() => {
    const area = scroller.current;
    if (!area) return;
    if (!middle.current) return noteMiddle(area);
    area.scrollTo(
      middle.current.x * area.scrollWidth - area.clientWidth / 2,
      middle.current.y * area.scrollHeight - area.clientHeight / 2,
    );
  }, [zoom]);

  // A trackpad's pinch arrives as a wheel event, which React's own listeners cannot cancel.
  useEffect(() => {
    function zoomByWheel(event: WheelEvent): void {
      if (!event.ctrlKey) return;
      event.preventDefault();
      onZoom(clampZoom(zoom * Math.exp(-event.deltaY / 150)));
    }
    const area = scroller.current;
    area?.addEventListener('wheel', zoomByWheel, { passive: false });
    return () => area?.removeEventListener('wheel', zoomByWheel);
  }, [zoom, onZoom]);

  return (
    <div
      ref={scroller}
      tabIndex={0}
      onScroll={({ currentTarget }) => noteMiddle(currentTarget)}
      onTouchStart={(event) => (zoomPerSpread.current = zoom / spreadOf(event))}
      onTouchMove={(event) =>
        spreadOf(event) && onZoom(clampZoom(zoomPerSpread.current * spreadOf(event)))
      }
      style={{ ...frame, display: 'flex', overflow: 'auto', touchAction: 'pan-x pan-y' }}
    >
      <div style={{ flex: 'none', margin: 'auto', width: `calc(min(${width}px, 100%) * ${zoom})` }}>
        {children}
      </div>
    </div>
  );
}

/** The distance between two fingers, or 0 for one. */
function spreadOf({ touches }: TouchEvent): number {
  const [a, b] = Array.from(touches);
  return a && b ? Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY) : 0;
}
