import { Dimensions, type TextProps } from 'react-native';

/** react-native-web gives each outermost `Text` and each `TextInput` a `dir` attribute. */
const TEXT_SELECTOR = '[dir]';

type ScalingProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier' | 'adjustsFontSizeToFit'>;

interface Fiber {
  return: Fiber | null;
  type: unknown;
  memoizedProps: ScalingProps | null;
}

/** react-native-web leaves these props out of the DOM, so they are read from the components that rendered `element`. */
function readScalingProps(element: HTMLElement): ScalingProps {
  const elementFiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  let props: ScalingProps = {};
  for (let fiber = elementFiber?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    props = { ...fiber.memoizedProps, ...props };
  }
  return props;
}

function setTextScale(element: HTMLElement, scale: number): void {
  element.style.setProperty('text-size-adjust', `${Math.floor(scale * 100)}%`);
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const { allowFontScaling, maxFontSizeMultiplier, adjustsFontSizeToFit } = readScalingProps(element);
  const scale = allowFontScaling === false ? 1 : Math.min(fontScale, maxFontSizeMultiplier ?? fontScale);
  setTextScale(element, scale);
  if (adjustsFontSizeToFit && element.scrollWidth > element.clientWidth) {
    // `clientWidth` is rounded, so it can be up to a pixel more than the available width.
    setTextScale(element, (scale * (element.clientWidth - 1)) / element.scrollWidth);
  }
}

function findChangedTexts({ target, addedNodes }: MutationRecord): HTMLElement[] {
  const enclosingText = (target instanceof Element ? target : target.parentElement)?.closest<HTMLElement>(
    TEXT_SELECTOR,
  );
  const addedTexts = [...addedNodes]
    .filter((node) => node instanceof HTMLElement)
    .flatMap((element) => [element, ...element.querySelectorAll<HTMLElement>(TEXT_SELECTOR)])
    .filter((element) => element.matches(TEXT_SELECTOR));
  return enclosingText ? [enclosingText, ...addedTexts] : addedTexts;
}

/**
 * Stands in for the phone's text size setting, which is `font-scale` in `localStorage`.
 * Chromium applies `text-size-adjust`, to font size and line height, only while it emulates a mobile device.
 */
export function applyFontScale(): void {
  const fontScale = Number(localStorage.getItem('font-scale') ?? 1);
  if (fontScale === 1) {
    return;
  }
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  new MutationObserver((records) => {
    for (const element of new Set(records.flatMap(findChangedTexts))) {
      scaleText(element, fontScale);
    }
  }).observe(document.body, { subtree: true, childList: true, characterData: true });
}
