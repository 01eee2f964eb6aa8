export function splitTags(text: string): string[] {
  return text
    .split(/[,\r\n]/)
    .map((tag) => tag.trim())
    .filter(Boolean);
}

export function joinTags(tags: readonly string[]): string {
  return [...new Set(tags)].join(', ');
}
