import type { Page } from '@playwright/test';

const FONT_SCALE = 1.3;
const MAX_SIZE_PX = 80;

function buildScalingRules(property: string) {
  return Array.from(
    { length: MAX_SIZE_PX },
    (_, size) =>
      `[style*="Poppins"][style*="${property}: ${size}px"] { ${property}: ${size * FONT_SCALE}px !important; }`,
  );
}

/** Scales text as a phone's font size setting does. react-native-web has no such setting. */
export async function enlargeText(page: Page) {
  const css = ['font-size', 'line-height'].flatMap(buildScalingRules).join('\n');
  await page.addInitScript((rules) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(rules);
    document.adoptedStyleSheets.push(styleSheet);
  }, css);
}
