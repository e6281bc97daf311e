import { messages } from '@work-photos/shared/messages';
import { isApproximate } from '@work-photos/shared/rules/location';
import type { Site } from '../../atoms/lastSiteAtom';
import { StatusLine } from '../ui/StatusLine';

export const SiteStatus = ({
  site,
  searching,
}: {
  site: Site | null;
  searching: boolean;
}) => {
  if (!site?.address)
    return searching ? (
      <StatusLine icon="crosshair" text="Finding your location…" />
    ) : (
      <StatusLine
        icon="alert-circle"
        tone="warning"
        text={messages.locationUnavailable}
      />
    );
  return isApproximate(site.fix) ? (
    <StatusLine
      icon="crosshair"
      tone="warning"
      text="Location is approximate. Check the address"
    />
  ) : (
    <StatusLine icon="crosshair" tone="accent" text="Location found" />
  );
};
