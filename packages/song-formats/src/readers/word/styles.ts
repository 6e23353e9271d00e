import { isTag, type Element } from 'domhandler';
import { DomUtils } from 'htmlparser2';

const TWIPS_PER_POINT = 20;
const DEFAULT_THEME_FONT = 'Calibri';

/** What decides where Word draws a character. Lengths are in points. */
export interface Format {
  fontName?: string;
  fontSize?: number;
  isBold?: boolean;
  indent?: number;
  firstLineIndent?: number;
  isCentered?: boolean;
  tabStops?: readonly number[];
  /** The name of the paragraph's style in lower case, which is English in every language of Word. */
  styleName?: string;
}

export interface Styles {
  /** The format of a paragraph that names no style. */
  defaultFormat: Format;
  formatsById: ReadonlyMap<string, Format>;
  /** The names of the theme's fonts for headings and for the body. */
  themeFonts: { major?: string; minor?: string };
}

export function findChild(name: string, parent: Element | undefined): Element | undefined {
  return parent?.children.find((child): child is Element => isTag(child) && child.name === name);
}

export function findDescendants(name: string, root: Element | undefined): Element[] {
  return root ? DomUtils.getElementsByTagName(name, root) : [];
}

export function isSwitchedOn(toggle: Element): boolean {
  return !['0', 'false', 'off'].includes(toggle.attribs['w:val'] ?? '');
}

function convertTwips(twips: string | undefined): number {
  return Number(twips) / TWIPS_PER_POINT || 0;
}

function readProperty(property: Element, styles: Styles): Format | undefined {
  const { attribs } = property;
  switch (property.name) {
    case 'w:pstyle':
    case 'w:rstyle':
      return styles.formatsById.get(attribs['w:val'] ?? '');
    case 'w:rfonts': {
      const theme = attribs['w:asciitheme']?.startsWith('major') ? 'major' : 'minor';
      const fontName = attribs['w:asciitheme']
        ? (styles.themeFonts[theme] ?? DEFAULT_THEME_FONT)
        : attribs['w:ascii'];
      return fontName ? { fontName } : undefined;
    }
    case 'w:sz':
      return { fontSize: Number(attribs['w:val']) / 2 || undefined };
    case 'w:b':
      return { isBold: isSwitchedOn(property) };
    case 'w:jc':
      return { isCentered: attribs['w:val'] === 'center' };
    case 'w:ind':
      return {
        indent: convertTwips(attribs['w:left'] ?? attribs['w:start']),
        firstLineIndent: convertTwips(attribs['w:firstline']) - convertTwips(attribs['w:hanging']),
      };
    case 'w:tabs': {
      const stops = findDescendants('w:tab', property).filter((stop) => stop.attribs['w:val'] !== 'clear');
      return { tabStops: stops.map((stop) => convertTwips(stop.attribs['w:pos'])) };
    }
    default:
      return undefined;
  }
}

/** Returns `format` with the children of `properties`, a `w:pPr` or a `w:rPr`, applied in order. */
export function applyProperties(format: Format, properties: Element | undefined, styles: Styles): Format {
  if (!properties) return format;
  return properties.children
    .filter(isTag)
    .reduce((result, property) => Object.assign(result, readProperty(property, styles)), { ...format });
}

/** Reads the roots of `styles.xml` and of the theme. A document can lack either. */
export function readStyles(stylesRoot: Element | undefined, themeRoot: Element | undefined): Styles {
  const findThemeFont = (name: string): string | undefined =>
    findChild('a:latin', findDescendants(name, themeRoot)[0])?.attribs.typeface;
  const formatsById = new Map<string, Format>();
  const themeFonts = { major: findThemeFont('a:majorfont'), minor: findThemeFont('a:minorfont') };
  const styles: Styles = { defaultFormat: {}, formatsById, themeFonts };

  const defaultProperties = findChild('w:rpr', findDescendants('w:rprdefault', stylesRoot)[0]);
  let defaultFormat = applyProperties({}, defaultProperties, styles);
  for (const style of findDescendants('w:style', stylesRoot)) {
    const isParagraphStyle = style.attribs['w:type'] === 'paragraph';
    const baseFormat = formatsById.get(findChild('w:basedon', style)?.attribs['w:val'] ?? '') ?? {};
    const paragraphFormat = applyProperties(baseFormat, findChild('w:ppr', style), styles);
    const format = applyProperties(paragraphFormat, findChild('w:rpr', style), styles);
    const styleName = findChild('w:name', style)?.attribs['w:val']?.toLowerCase();
    formatsById.set(style.attribs['w:styleid'] ?? '', isParagraphStyle ? { ...format, styleName } : format);
    if (isParagraphStyle && style.attribs['w:default'] === '1')
      defaultFormat = { ...defaultFormat, ...format };
  }
  return { ...styles, defaultFormat };
}
