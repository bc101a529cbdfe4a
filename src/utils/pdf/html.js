// Pages as one HTML document that needs nothing from outside.
import escape from 'lodash/escape.js';
import { PAGE } from './page.js';

const pt = (length) => `${length.toFixed(2)}pt`;

const position = ([x, y, width, height]) => `left:${pt(x)};top:${pt(y)};width:${pt(width)};height:${pt(height)}`;

const ELEMENTS = {
  rect: ({ box, fill, radius, stroke }) =>
    `<div style="${position(box)};border-radius:${pt(radius)};background:${fill ?? 'none'};border:${stroke ? `.75pt solid ${stroke}` : 0}"></div>`,
  text: ({ box, content, font, color, align, size, lineHeight, lines }) =>
    `<div class="text" style="${position(box)}"><p dir="auto" class="${font}" style="color:${color};text-align:${align};font-size:${pt(size)};line-height:${pt(lineHeight)};-webkit-line-clamp:${lines}">${escape(content)}</p></div>`,
  logo: ({ box }) => `<div class="logo" role="img" aria-label="Logo" style="${position(box)}"></div>`,
};

const fontRules = ([role, { family, base64 }]) =>
  `@font-face{font-family:"${family} ${role}";src:url(data:font/ttf;base64,${base64})}.${role}{font-family:"${family} ${role}",sans-serif}`;

// A page is a little shorter than its sheet, or rounding could add a blank one after it.
const STYLES = `@page{size:${PAGE.width}pt ${PAGE.height}pt;margin:0}
*{box-sizing:border-box;margin:0;-webkit-print-color-adjust:exact;print-color-adjust:exact}
section{position:relative;width:${PAGE.width}pt;height:${PAGE.height - 8}pt;overflow:hidden}
section+section{page-break-before:always}
section>div{position:absolute}
.text{display:flex;align-items:center}
.text p{display:-webkit-box;-webkit-box-orient:vertical;width:100%;overflow:hidden;overflow-wrap:break-word}
.mono{font-family:Menlo,Consolas,monospace}`;

/** `fonts` has a `{ family, base64 }` for `heading` and `body`. `logo` is a PNG in base64, if there is one. */
export function pagesToHtml({ title, pages, fonts, logo }) {
  const logoRule = logo ? `.logo{background:url(data:image/png;base64,${logo}) center/contain no-repeat}` : '';
  const sections = pages.map(
    ({ shapes }) => `<section>${shapes.map((shape) => ELEMENTS[shape.kind](shape)).join('')}</section>`,
  );
  return `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><title>${escape(title)}</title>
<style>${STYLES}${Object.entries(fonts).map(fontRules).join('')}${logoRule}</style></head><body>${sections.join('')}</body></html>`;
}
