import { countOf } from '@work-photos/shared/format/quantities';
import { isLocalAddress } from '@work-photos/shared/rules/localAddress';
import type { ShareLink } from '@work-photos/shared/schemas/link';
import { useState } from 'react';
import { View } from 'react-native';
import { shareUrl } from '../../device/sharing';
import { radius, space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Button } from '../ui/Button';
import { CopyTextButton } from '../ui/CopyTextButton';
import { Notice } from '../ui/Notice';
import { StatusLine } from '../ui/StatusLine';
import { ThemedText } from '../ui/ThemedText';
import { describeExpiry } from './describeExpiry';

export const CreatedLink = ({
  link,
  wanted,
}: {
  link: ShareLink;
  wanted: number;
}) => {
  const { surface } = usePalette();
  const [noShareSheet, setNoShareSheet] = useState(false);
  const leftOut = wanted - link.photoIds.length;
  return (
    <>
      <View
        style={{
          gap: space.xs,
          padding: 12,
          borderRadius: radius.control,
          backgroundColor: surface,
        }}
      >
        <ThemedText selectable kind="label">
          {link.url}
        </ThemedText>
        <StatusLine icon="clock" text={describeExpiry(link)} />
      </View>
      {leftOut > 0 && (
        <Notice
          icon="upload-cloud"
          text={`${countOf(leftOut, 'photo')} left out`}
          detail="A link holds only what was uploaded when it was made. Share again for the rest."
        />
      )}
      {isLocalAddress(link.url) && (
        <Notice
          icon="wifi"
          text="This link works only on your own network"
          detail="Its address is local, so a client elsewhere cannot open it. The server needs a public address for that."
        />
      )}
      <CopyTextButton look="primary" text={link.url} />
      {noShareSheet ? (
        <StatusLine
          icon="info"
          text="Copy the link, and paste it into a message"
        />
      ) : (
        <Button
          look="secondary"
          icon="share"
          label="Send link"
          onPress={() =>
            void shareUrl(link.url, link.title).then((opened) =>
              setNoShareSheet(!opened),
            )
          }
        />
      )}
    </>
  );
};
