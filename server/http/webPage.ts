import { BRAND_RED, MARK_PATH, MARK_SIZE } from '@liftlane/core/brand';

export const HTML = 'text/html; charset=utf-8';

const STYLES = `
  body { margin: 0; font: 16px/1.5 Inter, system-ui, sans-serif; color: #111; background: #fff }
  header { display: flex; align-items: center; gap: 8px; padding: 8px 24px; background: ${BRAND_RED};
    color: #fff; font-size: 20px; font-weight: 700 }
  main { max-width: 420px; margin: auto; padding: 8px 24px 24px }
  h1 { font-size: 24px }
  p { color: #4b5563 }
  label { display: block; margin: 16px 0; font-size: 14px; font-weight: 600 }
  input, button { box-sizing: border-box; width: 100%; height: 52px; border-radius: 16px; font: inherit; font-size: 16px }
  input { margin-top: 8px; padding: 0 16px; border: 1px solid #6b7280; font-weight: 400 }
  button { border: 0; background: linear-gradient(90deg, #b3140c, ${BRAND_RED}); color: #fff; font-weight: 600 }
  [role=alert] { color: #b3140c; font-weight: 600 }`;

/** Both arguments are trusted HTML. Pass nothing that a user typed. */
export function webPage(title: string, content: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Liftlane</title>
<style>${STYLES}</style>
<header>
  <svg width="40" height="40" viewBox="0 0 ${MARK_SIZE} ${MARK_SIZE}" aria-hidden="true">
    <path d="${MARK_PATH}" fill="#fff" fill-rule="evenodd"/>
  </svg>
  Liftlane
</header>
<main><h1>${title}</h1>${content}</main>
</html>`;
}
