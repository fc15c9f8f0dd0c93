/** Joins the details that are present: "Forward pass · 23 m". */
export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
