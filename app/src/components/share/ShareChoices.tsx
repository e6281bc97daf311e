import { refusals } from '@work-photos/shared/errors';
import { countOf } from '@work-photos/shared/format/quantities';
import { messages } from '@work-photos/shared/messages';
import { useEffect, useEffectEvent, useState } from 'react';
import { useOnline } from '../../hooks/useOnline';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';

interface ShareChoicesProps {
  uploaded: number;
  pending: number;
  /** Why uploads are held up, if they are. */
  cause: string | null;
  busy: boolean;
  onCreate: () => void;
}

/** Create link, or with photos still pending, the choice to wait for them or to leave them out. */
export const ShareChoices = ({
  uploaded,
  pending,
  cause,
  busy,
  onCreate,
}: ShareChoicesProps) => {
  const online = useOnline();
  const [waiting, setWaiting] = useState(false);
  const waitIsOver = waiting && pending === 0 && uploaded > 0;
  const create = useEffectEvent(onCreate);
  useEffect(() => {
    if (waitIsOver) create();
  }, [waitIsOver]);

  const offline = !online && (
    <Notice icon="cloud-off" text={messages.linksNeedConnection} />
  );
  const nothing = uploaded === 0 && (
    <Notice icon="image" text={refusals.nothing_to_share.message} />
  );
  if (pending === 0 || !online)
    return (
      <>
        {offline || nothing}
        <Button
          icon="link"
          label="Create link"
          busy={busy}
          disabled={!online || uploaded === 0}
          onPress={onCreate}
        />
      </>
    );

  const late = countOf(pending, 'photo');
  return (
    <>
      {nothing || (
        <Notice
          icon="upload-cloud"
          text={
            waiting
              ? 'The link is made when the last photo is up. Keep this open'
              : `Sharing now leaves out ${late} still to upload`
          }
          detail={cause}
        />
      )}
      <ProgressBar
        label="Photos uploaded"
        fraction={uploaded / (uploaded + pending)}
      />
      <Button
        label={`${waiting ? 'Waiting' : 'Wait'} for ${late}`}
        busy={waiting}
        onPress={() => setWaiting(!waiting)}
      />
      {uploaded > 0 && (
        <Button
          look="secondary"
          label={`Share ${uploaded} now`}
          busy={busy}
          onPress={onCreate}
        />
      )}
    </>
  );
};
