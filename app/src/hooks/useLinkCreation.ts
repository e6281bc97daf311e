import type { NewLink, ShareLink } from '@work-photos/shared/schemas/link';
import { useRef, useState } from 'react';
import { device } from '../device/device';
import { shareUrl } from '../device/sharing';
import { useAction } from './useAction';
import { useWorkspace } from './useWorkspace';

export const useLinkCreation = () => {
  const { links } = useWorkspace();
  const { run, busy, error } = useAction();
  const [link, setLink] = useState<ShareLink | null>(null);
  // The same request keeps its id, so a retry after a lost reply makes no second link.
  const ids = useRef(new Map<string, string>());

  const create = (request: NewLink) =>
    run(async () => {
      const key = JSON.stringify(request);
      const id = ids.current.get(key) ?? device.newId();
      ids.current.set(key, id);
      const created = await links.create({ ...request, id });
      setLink(created);
      void shareUrl(created.url, created.title);
    });

  return { create, link, busy, error };
};
