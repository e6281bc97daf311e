import { messages } from '@work-photos/shared/messages';
import { Notice } from '../components/Notice';

export const UnavailablePage = () => (
  <Notice
    icon="clock"
    title={messages.linkUnavailable}
    advice="Ask the sender for a new link."
  />
);
