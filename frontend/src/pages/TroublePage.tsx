import { Notice } from '../components/Notice';

export const TroublePage = () => (
  <Notice
    icon="warning"
    title="The photos cannot be shown right now"
    advice="The server is having trouble. Try the same link again in a few minutes."
  />
);
