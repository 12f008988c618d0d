import serveFiles from '@fastify/static';
import { z } from 'zod';
import { Problem } from '@/domain/problems';
import { uploadProgress as progressReply, uploadRequest, uploadTarget } from '@/domain/schemas/evidence';
import { people } from '../auth/caller';
import { found } from '../db/rows';
import { type Api, API_PREFIX, idParams, noContent, type Routes } from '../http/api';
import { deleteEvidence } from './deletion';
import { findVisibleEvidence, remoteKeyOf } from './store';
import { type Piece, receivePiece, uploadProgress } from './upload';

function readRange(header: string | undefined): Piece['range'] {
  if (header === undefined) return undefined;
  const match = /^bytes (\d+)-(\d+)\/(\d+)$/.exec(header);
  if (!match) throw new Problem('bad_request', 'Content-Range: Use the form "bytes 0-999/5000".');
  return { first: Number(match[1]), last: Number(match[2]), total: Number(match[3]) };
}

const pieceRoute: Routes = (api, server) => {
  // The body stays a stream, whatever its type: the record says what the file is.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', (_request, _body, done) => done(null));

  api.put(
    '/evidence/:id/file',
    {
      config: { allow: people },
      decompress: false,
      schema: {
        summary: 'Upload a file, or a piece of it with Content-Range',
        params: idParams,
        response: { 200: progressReply },
      },
    },
    async ({ caller, params, headers, raw }) => {
      const length = headers['content-length'] === undefined ? undefined : Number(headers['content-length']);
      try {
        return await receivePiece(server, caller, params.id, raw, {
          range: readRange(headers['content-range']),
          length,
        });
      } finally {
        // A client may read no reply until it has sent everything.
        raw.resume();
      }
    },
  );
};

export const evidenceRoutes: Routes = async (api, server) => {
  await api.register(serveFiles, { serve: false, contentType: false, cacheControl: false });
  await api.register(async (scope: Api) => pieceRoute(scope, server));

  api.post(
    '/evidence/upload-url',
    {
      config: { allow: people },
      schema: {
        summary: 'Learn where and from which byte to upload',
        body: uploadRequest,
        response: { 200: uploadTarget },
      },
    },
    async ({ caller, body: { evidenceId } }) => ({
      url: `${API_PREFIX}/evidence/${evidenceId}/file`,
      ...(await uploadProgress(server, caller, evidenceId)),
    }),
  );

  api.get(
    '/evidence/:id/file',
    {
      compress: false,
      schema: {
        summary: 'Download a file, or a Range of it',
        params: idParams,
        response: { 200: { description: 'The file', content: { '*/*': { schema: z.file() } } } },
      },
    },
    async ({ caller, params }, reply) => {
      const record = found(await findVisibleEvidence(server.db, caller, params.id));
      if (!record.uploaded) throw new Problem('not_found', 'This file has not arrived yet.');
      return reply
        .type(record.mimeType)
        .header('content-security-policy', 'sandbox')
        .sendFile(remoteKeyOf(record), server.mediaFolder);
    },
  );

  api.delete(
    '/evidence/:id',
    {
      config: { allow: people },
      schema: {
        summary: "Delete one's own evidence before submission",
        params: idParams,
        response: noContent,
      },
    },
    async ({ caller, params }, reply) => {
      await deleteEvidence(server, caller, params.id);
      return reply.code(204).send();
    },
  );
};
