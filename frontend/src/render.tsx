import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { ResetPage, type ResetPageProps } from './pages/ResetPage';
import { SharePage, type SharePageProps } from './pages/SharePage';
import { TroublePage } from './pages/TroublePage';
import { UnavailablePage } from './pages/UnavailablePage';

export { assetsFolder } from './builtAssets';

const toHtml = (page: ReactNode) =>
  `<!doctype html>${renderToStaticMarkup(page)}`;

export const renderSharePage = (props: SharePageProps) =>
  toHtml(<SharePage {...props} />);

export const renderUnavailablePage = () => toHtml(<UnavailablePage />);

export const renderTroublePage = () => toHtml(<TroublePage />);

export const renderResetPage = (props: ResetPageProps) =>
  toHtml(<ResetPage {...props} />);
