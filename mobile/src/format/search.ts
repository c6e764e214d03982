function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Whether `text` contains every word of `searchText`, ignoring case and accents. */
export function matchesSearch(text: string, searchText: string): boolean {
  const words = normalizeText(searchText).match(/\S+/g) ?? [];
  return words.every((word) => normalizeText(text).includes(word));
}
