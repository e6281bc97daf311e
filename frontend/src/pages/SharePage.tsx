import { Button, Text, Title } from '@mantine/core';
import { byteSize, countOf } from '@work-photos/shared/format/quantities';
import { siteDate, siteDateAndTime } from '@work-photos/shared/format/siteTime';
import { linkPaths } from '@work-photos/shared/sharePaths';
import { builtAssets } from '../builtAssets';
import { ChatPreview } from '../components/ChatPreview';
import { Document } from '../components/Document';
import { Icon } from '../components/Icon';
import {
  BELOW_THE_FOLD,
  PhotoRows,
  type PhotoRowsProps,
} from '../components/PhotoRows';

export interface SharePageProps extends PhotoRowsProps {
  title: string;
  startedAt: Date;
  expiresAt: Date | null;
  totalBytes: number;
  coverUrl: string | undefined;
  nextPath: string | null;
}

export const SharePage = (props: SharePageProps) => {
  const { title, timeZone, expiresAt, nextPath } = props;
  const summary = `${siteDate(props.startedAt, timeZone)} · ${countOf(props.photoCount, 'photo')}`;
  const head = (
    <>
      <ChatPreview title={title} summary={summary} imageUrl={props.coverUrl} />
      {/* A row painted before all its tiles have arrived would then rearrange itself. */}
      <link rel="expect" href={`#${BELOW_THE_FOLD}`} blocking="render" />
      <script type="module" src={builtAssets().scriptPath} />
    </>
  );
  return (
    <Document title={title} stylesheet="share" head={head}>
      <header>
        <div className="heading">
          <Title dir="auto" data-long={title.length > 48 || undefined}>
            {title}
          </Title>
          <Text className="quiet">{summary}</Text>
        </div>
        <div className="download">
          <Button
            className="action"
            component="a"
            href={linkPaths(props.token).archive}
            leftSection={<Icon name="download" />}
            aria-describedby="size"
          >
            Download all
          </Button>
          <Text id="size" className="quiet">
            {`ZIP · ${byteSize(props.totalBytes)}`}
          </Text>
        </div>
      </header>
      <main>
        <PhotoRows {...props} />
        {nextPath && (
          <a className="more" rel="next" href={nextPath}>
            More photos
          </a>
        )}
      </main>
      {expiresAt && (
        <footer className="quiet">
          {`This link works until ${siteDateAndTime(expiresAt, timeZone, ', ')}. Download the photos to keep them.`}
        </footer>
      )}
    </Document>
  );
};
