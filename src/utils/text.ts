/** Joins the parts that are present: "Apt 302 · Bom Fim". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
