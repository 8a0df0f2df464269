import escapeHtml from "escape-html";

/** Markup that is safe to insert as is. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | string | number | null | readonly HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value === null) return "";
  if (typeof value !== "object") return escapeHtml(String(value));
  return "markup" in value ? value.markup : value.map(serializeValue).join("");
}

/** A template tag that escapes every interpolated string. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: strings.reduce(
      (markup, text, index) => markup + serializeValue(values[index - 1]) + text,
    ),
  };
}
