import { countOf } from '@work-photos/shared/format/quantities';
import { useAction } from '../../hooks/useAction';
import { useUnsavedShots } from '../../hooks/useUnsavedShots';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export const UnsavedShotsNotice = () => {
  const { shots, retry } = useUnsavedShots();
  const { run } = useAction();
  if (shots.length === 0) return null;
  return (
    <Notice
      icon="alert-triangle"
      tone="danger"
      text={`${countOf(shots.length, 'photo')} not saved yet`}
      detail={shots.at(-1)?.reason}
    >
      <Button look="plain" label="Retry" onPress={() => run(retry)} />
    </Notice>
  );
};
