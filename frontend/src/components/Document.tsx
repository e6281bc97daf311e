import { MantineProvider } from '@mantine/core';
import type { ReactNode } from 'react';
import { builtAssets } from '../builtAssets';
import { TitleFont } from './TitleFont';

const favicon = `data:image/svg+xml,${encodeURIComponent(
  "<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 16 16'><rect width='16' height='16' rx='3' fill='#0f5c63'/><circle cx='8' cy='8' r='3.5' fill='none' stroke='#fff' stroke-width='2'/></svg>",
)}`;

interface DocumentProps {
  title: string;
  stylesheet: 'share' | 'notice';
  head?: ReactNode;
  children: ReactNode;
}

/** Styles are inlined, so that a page paints after one request. */
export const Document = ({
  title,
  stylesheet,
  head,
  children,
}: DocumentProps) => (
  <html lang="en">
    <head>
      <meta charSet="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta name="robots" content="noindex, nofollow" />
      <meta name="referrer" content="no-referrer" />
      <title>{title}</title>
      {head}
      <link rel="icon" href={favicon} />
      <TitleFont title={title} />
      <style
        dangerouslySetInnerHTML={{
          __html: builtAssets().styles[stylesheet],
        }}
      />
    </head>
    <body>
      <MantineProvider
        withCssVariables={false}
        withGlobalClasses={false}
        withStaticClasses={false}
      >
        {children}
      </MantineProvider>
    </body>
  </html>
);
