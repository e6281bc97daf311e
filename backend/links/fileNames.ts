import { cutText } from '@work-photos/shared/format/cutText';
import { siteDay, siteFileTime } from '@work-photos/shared/format/siteTime';

interface Site {
  title: string;
  timeZone: string;
}

// Folder and file both carry the title, and Windows allows 260 characters for the whole path.
const TITLE_LENGTH = 60;

/** Keeps only what every file system accepts. With no dot, no title can make a hidden or reserved name. */
const fileTitle = (title: string) => {
  const plain = title
    .normalize('NFC')
    .replace(/\p{Variation_Selector}/gu, '')
    .replace(/[^\p{L}\p{M}\p{N},'’&#()+_-]+/gu, ' ')
    .replace(/^[^\p{L}\p{N}#(]+/u, '');
  return cutText(plain, TITLE_LENGTH).trim() || 'Photos';
};

/** "12 Elm St 2027-01-06.zip" */
export const archiveName = (site: Site & { startedAt: Date }) =>
  `${fileTitle(site.title)} ${siteDay(site.startedAt, site.timeZone)}.zip`;

/** "12 Elm St 0007 2027-01-06 14.30.05.jpg". The number sorts them, even across a change of clocks. */
export const photoFileName = (
  site: Site,
  photo: { position: number; takenAt: Date },
) => {
  const number = String(photo.position).padStart(4, '0');
  const time = siteFileTime(photo.takenAt, site.timeZone);
  return `${fileTitle(site.title)} ${number} ${time}.jpg`;
};
