import { fetchFromLink } from './fetchFromLink';

/** Adds the next page's photos as the reader nears the end, and returns a way to ask for them sooner. */
export const followNextPage = (rows: HTMLElement) => {
  const more = document.querySelector<HTMLAnchorElement>('a[rel=next]');
  let loading: Promise<void> | undefined;

  const append = async (link: HTMLAnchorElement) => {
    const page = new DOMParser().parseFromString(
      await fetchFromLink(link.href),
      'text/html',
    );
    rows.querySelectorAll('i').forEach((filler) => filler.remove());
    page.querySelector('.rows img')?.setAttribute('loading', 'lazy');
    rows.append(...page.querySelectorAll('.rows > *'));
    const next = page.querySelector('a[rel=next]')?.getAttribute('href');
    if (next) link.href = next;
    else link.remove();
    loading = undefined;
  };

  const loadMore = async () => {
    if (more?.isConnected) await (loading ??= append(more));
  };

  if (more) {
    new IntersectionObserver(
      (entries) => {
        if (entries.some((entry) => entry.isIntersecting)) void loadMore();
      },
      { rootMargin: '2000px' },
    ).observe(more);
  }
  return loadMore;
};
