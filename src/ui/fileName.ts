/** Outside text as part of a file name: no separators, control characters or leading dots, and not too long. */
export function fileNamePart(text: string): string {
  const kept = text.replace(/[^\p{L}\p{M}\p{N}._-]+/gu, '-').replace(/\.{2,}/g, '.');
  return [...kept]
    .slice(0, 30)
    .join('')
    .replace(/^[.-]+|[.-]+$/g, '');
}
