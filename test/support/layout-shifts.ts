import type { Page } from '@playwright/test';

/**
 * Adds to the returned set the name of each control that moves after its first frame. Applies from
 * the next load of `page`, which must not be scrolled.
 */
export async function recordMovedControls(page: Page): Promise<Set<string>> {
  const names = new Set<string>();
  await page.exposeFunction('reportMovedControl', (name: string) => void names.add(name));
  await page.addInitScript(() => {
    const selector = 'button, input, select, textarea, [role=radio], [role=checkbox]';
    const initialOffsets = new WeakMap<Element, number>();

    function compareOffsets() {
      for (const control of document.querySelectorAll(selector)) {
        if (!control.checkVisibility({ opacityProperty: true })) continue;
        const { y } = control.getBoundingClientRect();
        const initialOffset = initialOffsets.get(control) ?? y;
        initialOffsets.set(control, y);
        if (Math.abs(y - initialOffset) > 1) {
          window.reportMovedControl(control.ariaLabel ?? control.textContent);
        }
      }
      requestAnimationFrame(compareOffsets);
    }
    compareOffsets();
  });
  return names;
}
