export interface Markup {
  source: string;
}

type Piece = string | number | Markup | readonly Markup[];

function sourceOf(piece: Piece): string {
  if (typeof piece !== "object") {
    return String(piece).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  return "source" in piece ? piece.source : piece.map(sourceOf).join("");
}

/** A template whose values stay text unless they are markup made by this same function. */
export function html(literals: TemplateStringsArray, ...pieces: Piece[]): Markup {
  return {
    source: literals.map((literal, index) => literal + sourceOf(pieces[index] ?? "")).join(""),
  };
}
