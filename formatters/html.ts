import { escapeHtml } from '../model/common/escapeHtml';

/** Markup in which every interpolated value is escaped. */
export interface SafeHtml {
  readonly markup: string;
}

type HtmlValue =
  string | number | SafeHtml | readonly HtmlValue[] | null | undefined | false;

function renderValue(value: HtmlValue): string {
  if (value === null || value === undefined || value === false) {
    return '';
  }
  if (typeof value !== 'object') {
    return escapeHtml(String(value));
  }
  return 'markup' in value ? value.markup : value.map(renderValue).join('');
}

/** A template tag that escapes text, inserts SafeHtml and arrays, and omits null, undefined and false. */
export function html(
  literals: TemplateStringsArray,
  ...values: HtmlValue[]
): SafeHtml {
  return {
    markup: literals
      .map((literal, index) => literal + renderValue(values[index]))
      .join(''),
  };
}
