/** HTML that is safe to place in a page. */
export interface Markup {
  source: string;
}

type Part = string | number | Markup | Markup[];

function sourceOf(part: Part): string {
  if (typeof part === 'object') {
    return Array.isArray(part) ? part.map(sourceOf).join('') : part.source;
  }
  return String(part).replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every value except other markup, so none can be forgotten. */
export const markup = (literals: TemplateStringsArray, ...parts: Part[]): Markup => ({
  source: literals.map((literal, index) => literal + sourceOf(parts[index] ?? '')).join(''),
});
