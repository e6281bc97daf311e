import type { RecordCalls } from '../../api/recordCalls';
import { bestEffort } from '../bestEffort';
import { isListCurrent } from '../reading/isListCurrent';
import type { Records } from '../records/openRecords';
import { resendLostPhotos } from '../rescue/resendLostPhotos';
import type { PulledPage } from './pullChanges';
import { pullPhotoList } from './pullPhotoList';

// A few at a time, so that a long check holds up no edit.
const CHECKS_A_PASS = 10;

/** Keeps the photo lists up to date, and checks kept copies against them. */
export class PhotoListPuller {
  /** Sessions with kept copies, of which the server may have deleted or lost one. */
  private readonly copiesToCheck = new Set<string>();
  private copiesCounted = false;

  constructor(
    private readonly records: Records,
    private readonly api: RecordCalls,
  ) {}

  get hasMore() {
    return this.copiesToCheck.size > 0;
  }

  async pullAfter(page: PulledPage) {
    const { photoLists } = this.records;
    await bestEffort(this.findCopiesToCheck(page));
    for (const sessionId of new Set([
      ...photoLists.watchers.keys(),
      ...photoLists.sessionIds(),
      ...[...this.copiesToCheck].slice(0, CHECKS_A_PASS),
    ])) {
      const behind = !isListCurrent(this.records, sessionId);
      if (behind) await pullPhotoList(this.records, this.api, sessionId);
      if (behind || this.copiesToCheck.has(sessionId))
        await resendLostPhotos(this.records, sessionId);
      this.copiesToCheck.delete(sessionId);
    }
  }

  private async findCopiesToCheck(page: PulledPage) {
    const { saved, cache } = this.records;
    await saved.load();
    for (const id of page.sessionIds)
      if (saved.inSession(id).length > 0) this.copiesToCheck.add(id);
    if (page.more || this.copiesCounted) return;

    // The feed names neither a session that the server lost, nor one whose check a kill cut short.
    this.copiesCounted = true;
    for (const id of new Set(saved.all().map((copy) => copy.sessionId))) {
      if (saved.inSession(id).length > (cache.get(id)?.photoCount ?? 0))
        this.copiesToCheck.add(id);
    }
  }
}
