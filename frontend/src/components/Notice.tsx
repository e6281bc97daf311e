import { Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { Document } from './Document';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  icon: IconName;
  title: string;
  advice: string;
  children?: ReactNode;
}

/** A page that says one thing, and what to do next. */
export const Notice = ({ icon, title, advice, children }: NoticeProps) => (
  <Document title={title} stylesheet="notice">
    <main className="notice">
      <span className="emblem">
        <Icon name={icon} />
      </span>
      <Title>{title}</Title>
      <Text className="quiet">{advice}</Text>
      {children}
    </main>
  </Document>
);
