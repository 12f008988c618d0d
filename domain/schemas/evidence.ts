import { z } from 'zod';
import { limits } from '../limits';
import { id, instant } from './common';
import { place, stampInput } from './location';

export const evidenceKinds = ['photo', 'video', 'audio'] as const;
export type EvidenceKind = (typeof evidenceKinds)[number];

/** The only types stored and served, with their file extensions. None of them can carry a script. */
export const mediaTypes: Record<EvidenceKind, Record<string, string>> = {
  photo: { 'image/jpeg': 'jpg', 'image/png': 'png', 'image/webp': 'webp' },
  video: { 'video/mp4': 'mp4', 'video/quicktime': 'mov', 'video/webm': 'webm' },
  audio: {
    'audio/mp4': 'm4a',
    'audio/m4a': 'm4a',
    'audio/x-m4a': 'm4a',
    'audio/aac': 'aac',
    'audio/mpeg': 'mp3',
    'audio/webm': 'webm',
    'audio/ogg': 'ogg',
    'audio/wav': 'wav',
  },
};

export const evidenceInput = stampInput
  .extend({
    id,
    questionId: id.nullish(),
    kind: z.enum(evidenceKinds),
    mimeType: z.string().overwrite((type) => type.replace(/;.*/s, '').trim().toLowerCase()),
    sizeBytes: z.int().positive('The file is empty.').max(limits.fileBytes, 'A file is at most 200 MB.'),
    sha256: z.hash('sha256').toLowerCase(),
    durationS: z.number().nonnegative().max(86_400).nullish(),
    capturedAt: instant,
  })
  .refine((record) => Object.hasOwn(mediaTypes[record.kind], record.mimeType), {
    path: ['mimeType'],
    error: 'This is not a photo, video or audio type that is accepted.',
  })
  .refine((record) => record.kind !== 'photo' || record.sizeBytes <= limits.photoBytes, {
    path: ['sizeBytes'],
    error: 'A photo is at most 2 MB.',
  });
export type EvidenceInput = z.infer<typeof evidenceInput>;

export const evidence = place.extend({
  id: z.string(),
  auditId: z.string(),
  questionId: z.string().nullable(),
  issueId: z.string().nullable(),
  responseId: z.string().nullable(),
  kind: z.enum(evidenceKinds),
  mimeType: z.string(),
  sizeBytes: z.number(),
  sha256: z.string(),
  durationS: z.number().nullable(),
  capturedAt: z.string(),
  capturedBy: z.string(),
  remoteKey: z.string().nullable(),
  uploadState: z.enum(['pending', 'uploading', 'done', 'failed']),
  late: z.boolean(),
});
export type Evidence = z.infer<typeof evidence>;

export const uploadRequest = z.object({ evidenceId: id });
export const uploadTarget = z.object({
  url: z.string(),
  remoteKey: z.string(),
  offset: z.number(),
  done: z.boolean(),
});
export const uploadProgress = z.object({ offset: z.number(), done: z.boolean() });
