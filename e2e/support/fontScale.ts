type TextProps = { allowFontScaling?: boolean; maxFontSizeMultiplier?: number };
type Fiber = { memoizedProps: TextProps | null; return: Fiber | null };

/**
 * Runs in the page and imitates a phone's text size setting, which React Native Web lacks: text
 * grows within its component's limits, and `fontScale` of the window dimensions reports it.
 */
export function emulateFontScale(fontScale: number): void {
  function getTextScale(element: Element): number {
    // React Native Web drops both props, so they are read from the rendering components.
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    let fiber: Fiber | null = fiberKey ? Reflect.get(element, fiberKey) : null;
    for (; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('body [dir], input, textarea')) {
      if (element.style.getPropertyValue('text-size-adjust')) continue;
      element.style.setProperty('text-size-adjust', `${getTextScale(element) * 100}%`);
    }
  }).observe(document, { childList: true, subtree: true });

  Reflect.set(window, 'emulatedFontScale', fontScale);
}
