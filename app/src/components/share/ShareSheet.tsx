import { countOf } from '@work-photos/shared/format/quantities';
import { siteDate } from '@work-photos/shared/format/siteTime';
import type { LinkLifetime } from '@work-photos/shared/schemas/link';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLinkCreation } from '../../hooks/useLinkCreation';
import { useOnline } from '../../hooks/useOnline';
import type { PhotoView, SessionView } from '../../sync/views';
import { radius } from '../../theme/metrics';
import { Thumbnail } from '../photos/Thumbnail';
import { Problem } from '../ui/Problem';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { StatusLine } from '../ui/StatusLine';
import { ThemedText } from '../ui/ThemedText';
import { CreatedLink } from './CreatedLink';
import { ExpiryChoice } from './ExpiryChoice';
import { ShareChoices } from './ShareChoices';

interface ShareSheetProps {
  session: SessionView;
  /** Undefined for the whole session. */
  chosen?: PhotoView[];
  onClose: () => void;
}

export const ShareSheet = ({ session, chosen, onClose }: ShareSheetProps) => {
  const online = useOnline();
  const [expiresInDays, setExpiresInDays] = useState<LinkLifetime>(7);
  const { create, link, busy, error } = useLinkCreation();

  const photoIds = chosen
    ?.filter(({ uploadState }) => uploadState === 'uploaded')
    .map(({ id }) => id);
  const wanted = chosen?.length ?? session.photoCount;
  const uploaded = photoIds?.length ?? wanted - session.uploads.pending;
  const heading = chosen
    ? `Share ${countOf(wanted, 'photo')}`
    : 'Share session';

  return (
    <Sheet title={link ? 'Link ready' : heading} onClose={onClose}>
      <Row style={styles.preview}>
        <Thumbnail
          source={chosen?.[0]?.source ?? session.cover}
          style={styles.cover}
        />
        <View style={styles.words}>
          <ThemedText kind="subtitle" numberOfLines={2}>
            {session.title}
          </ThemedText>
          <ThemedText kind="small" tone="quiet">
            {`${siteDate(session.startedAt, session.timeZone)} · ${countOf(link?.photoIds.length ?? wanted, 'photo')}`}
          </ThemedText>
        </View>
      </Row>
      {link ? (
        <CreatedLink link={link} wanted={wanted} />
      ) : (
        <>
          <StatusLine
            icon="eye"
            text="Anyone with the link sees the title, date, photos and captions. Never your notes or coordinates."
          />
          <ExpiryChoice value={expiresInDays} onChange={setExpiresInDays} />
          <Problem text={online ? error : null} />
          <ShareChoices
            uploaded={uploaded}
            pending={wanted - uploaded}
            cause={session.uploads.cause}
            busy={busy}
            onCreate={() =>
              create({
                scope: photoIds ? 'photos' : 'session',
                sessionId: session.id,
                photoIds,
                expiresInDays,
              })
            }
          />
        </>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  preview: { columnGap: 12 },
  cover: { width: 64, height: 64, borderRadius: radius.control },
  words: { flex: 1, gap: 2 },
});
