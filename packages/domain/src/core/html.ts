import { escape } from 'html-escaper';

/** Markup that is already escaped. Construct it directly only from text that no user supplied. */
export class Html {
  constructor(readonly markup: string) {}
}

export type HtmlValue = Html | string | number | null | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return escape(String(value ?? ''));
}

/** Template tag for e-mail and PDF markup. It escapes every interpolated value that is not `Html`. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(String.raw({ raw: literals }, ...values.map(renderValue)));
}
