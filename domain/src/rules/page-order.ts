/** Unknown ids are ignored. Pages that `pageIds` omits, such as those added on another device, go last. */
export function applyPageOrder<Page extends { id: string }>(
  pages: readonly Page[],
  pageIds: readonly string[],
): Page[] {
  const getSortIndex = ({ id }: Page): number =>
    pageIds.includes(id) ? pageIds.indexOf(id) : pageIds.length;
  return [...pages].sort((first, second) => getSortIndex(first) - getSortIndex(second));
}
