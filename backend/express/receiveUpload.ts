import { promisify } from 'node:util';
import { Refusal } from '@work-photos/shared/errors';
import { limits } from '@work-photos/shared/limits';
import { uploadFields } from '@work-photos/shared/schemas/photo';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import type { StagedPhoto } from '../media/mediaStore';

const FIELD_BYTES = 8 * 1024;
const MAX_FIELDS = 16;
const fileNames = ['photo', 'thumbnail'];

const tooLarge = () =>
  new Refusal(
    'too_large',
    'A photo can be at most 25 MB, and a thumbnail 1 MB',
  );

const malformed = (fault: string) =>
  new Refusal('invalid_input', `The upload is not valid: ${fault}`);

/** Refuses a body that cannot fit the limits, before any of it is read. */
export const checkUploadLength = (request: Request) => {
  const mostBytes =
    limits.photoBytes + limits.thumbnailBytes + MAX_FIELDS * FIELD_BYTES;
  if (Number(request.get('Content-Length')) > mostBytes) throw tooLarge();
};

/** Whatever is not the disk's fault is the sender's. */
const explain = (error: unknown) => {
  if (error instanceof MulterError)
    return error.code === 'LIMIT_FILE_SIZE'
      ? tooLarge()
      : malformed(error.message.toLowerCase());
  const fromDisk =
    error instanceof Refusal || (error instanceof Error && 'syscall' in error);
  return fromDisk ? error : malformed('its form is broken or was cut short');
};

/** Streams a multipart upload's two files into staging, and gives its checked fields. */
export const receiveUpload = async (
  request: Request,
  response: Response,
  staged: StagedPhoto,
) => {
  // Multer would wait for ever on a request that closed before it began to listen.
  if (request.socket.destroyed) throw malformed('its sender has left');
  const received = new Set<string>();
  const readForm = multer({
    limits: {
      fileSize: limits.photoBytes,
      fieldSize: FIELD_BYTES,
      fields: MAX_FIELDS,
      parts: MAX_FIELDS + fileNames.length,
      fieldNestingDepth: 0,
    },
    storage: {
      _handleFile(_request, { fieldname, stream }, done) {
        received.add(fieldname);
        staged
          .write(fieldname === 'photo' ? 'original' : 'thumbnail', stream)
          .then(() => done(null, {}), done);
      },
      // The caller discards everything staged at once.
      _removeFile: (_request, _file, done) => done(null),
    },
  }).fields(fileNames.map((name) => ({ name, maxCount: 1 })));

  await promisify(readForm)(request, response).catch((error: unknown) => {
    throw explain(error);
  });
  const missing = fileNames.find((name) => !received.has(name));
  if (missing) throw malformed(`the file "${missing}" is missing`);
  return uploadFields.parse(request.body);
};
