/** Changes only the first letter, unlike `textTransform`, which changes that of every word. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
